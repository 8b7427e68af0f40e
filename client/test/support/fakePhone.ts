import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { useEffect, useImperativeHandle } from 'react';
import { openTestDatabase } from './database.ts';

const CAMERA_LONG_EDGE_PX = 4032;

/** A Device, and the means to steer it and look inside. A photo is known by its long edge. */
export function createFakePhone({ serverUrl = '', jpeg = Buffer.alloc(0) } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'binocle-phone-'));
  const database = openTestDatabase(path.join(folder, 'phone.db'));
  const temporaryPhotos = new Map();
  const thumbnails = new Map();
  const uploadedSizes = [];
  const storage = new Map();
  const networkListeners = new Set();
  let isConnected = true;

  async function newPhoto(longEdgePx = CAMERA_LONG_EDGE_PX) {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    temporaryPhotos.set(uri, longEdgePx);
    return uri;
  }

  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto: newPhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  const device = {
    serverUrl,
    appVersion: '1.0.0',
    preferredLanguages: ['en'],
    now: () => new Date(),
    newUuid: randomUUID,
    camera: {
      hasPermission: async () => true,
      requestPermission: jest.fn(async () => true),
      Viewfinder,
    },
    photos: {
      pickFromGallery: newPhoto,
      resize: (_uri, longEdgePx) => newPhoto(longEdgePx),
      async uploadPart(uri) {
        uploadedSizes.push(temporaryPhotos.get(uri));
        return new Blob([jpeg], { type: 'image/jpeg' });
      },
      discard: async (uri) => temporaryPhotos.delete(uri),
      discardAll: async () => temporaryPhotos.clear(),
    },
    thumbnails: {
      async keep(uri, fileName) {
        thumbnails.set(fileName, temporaryPhotos.get(uri));
        temporaryPhotos.delete(uri);
      },
      uriOf: (fileName) => `file:///documents/${fileName}`,
      list: async () => [...thumbnails.keys()],
      remove: async (fileName) => thumbnails.delete(fileName),
    },
    location: {
      hasPermission: async () => false,
      findPosition: jest.fn(async () => ({ status: 'denied' })),
    },
    database,
    settingsStorage: {
      getItem: (key) => storage.get(key) ?? null,
      setItem: (key, value) => void storage.set(key, value),
      removeItem: (key) => void storage.delete(key),
    },
    network: {
      isConnected: async () => isConnected,
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    links: {
      openWebsite: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    share: jest.fn(async () => {}),
    haptic: jest.fn(),
    MapView: null,
  };

  function setConnected(value) {
    isConnected = value;
    networkListeners.forEach((listener) => listener(value));
  }

  return {
    device,
    temporaryPhotos,
    thumbnails,
    uploadedSizes,
    hasSignal: () => isConnected,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    isAt: (position, accuracyMetres = 20) =>
      device.location.findPosition.mockResolvedValue({ status: 'found', position, accuracyMetres }),
    refusesWrites: () => database.sqlite.pragma('query_only = ON'),
    settings: () => JSON.parse(storage.get('settings')).state,
    scans: () => database.sqlite.prepare('SELECT * FROM scans ORDER BY rowid').all(),
    cachedRules: () =>
      database.sqlite
        .prepare(
          "SELECT id, language, rule_set ->> 'version' AS version FROM rule_sets ORDER BY rowid",
        )
        .all(),
    /** Every byte that the app has stored. */
    storedText: () =>
      [
        ...readdirSync(folder).map((file) => readFileSync(path.join(folder, file), 'latin1')),
        ...storage.values(),
      ].join(),
    dispose() {
      database.sqlite.close();
      rmSync(folder, { recursive: true });
    },
  };
}
