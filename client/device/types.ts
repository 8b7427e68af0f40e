import type { Position } from '@binocle/common';
import type { ComponentType, ReactElement, Ref } from 'react';

/** All that the app needs of a phone. The entry point hands one in. */
export type Device = {
  serverUrl: string;
  appVersion: string;
  /** The publisher's own page, to which both stores want a link in the app. */
  privacyPolicyUrl?: string;
  /** Two-letter codes, in the order of the phone's settings. */
  preferredLanguages: string[];
  now: () => Date;
  newUuid: () => string;
  camera: Camera;
  photos: Photos;
  thumbnails: Thumbnails;
  location: Locator;
  database: Database;
  settingsStorage: SettingsStorage;
  network: Network;
  links: Links;
  share: (text: string) => Promise<void>;
  haptic: (kind: HapticKind) => void;
  /** Null where there is no map token, and the Map screen is a list. */
  MapView: ComponentType<MapViewProps> | null;
};

export type HapticKind = 'shutter' | 'success' | 'warning' | 'choice';

export type ViewfinderHandle = { takePhoto: () => Promise<string> };

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
};

export type Camera = {
  /** Shows no prompt. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

/** Temporary photos, each known by its URI. Whoever receives a URI discards it. */
export type Photos = {
  /** Null when the user closes the picker. */
  pickFromGallery: () => Promise<string | null>;
  /** An upright JPEG copy with no metadata, never enlarged. */
  resize: (uri: string, longEdgePx: number) => Promise<string>;
  /** The photo as this platform's FormData wants it. */
  uploadPart: (uri: string) => Promise<Blob>;
  discard: (uri: string) => Promise<void>;
  /** Also removes what a crash left behind. */
  discardAll: () => Promise<void>;
};

/** Lasting pictures, each known by its file name, because iOS moves the app's folder on update. */
export type Thumbnails = {
  /** Takes over the temporary photo at `uri`. */
  keep: (uri: string, fileName: string) => Promise<void>;
  uriOf: (fileName: string) => string;
  list: () => Promise<string[]>;
  remove: (fileName: string) => Promise<void>;
};

export type PositionResult =
  | { status: 'found'; position: Position; accuracyMetres?: number }
  | { status: 'denied' | 'switched_off' | 'no_fix' };

export type Locator = {
  /** Shows no prompt. */
  hasPermission: () => Promise<boolean>;
  /** Asks for permission if need be, and gives up by itself when no fix comes. */
  findPosition: () => Promise<PositionResult>;
};

export type SqlValue = string | number | null;

export type Database = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, values: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, values: SqlValue[]) => Promise<Row[]>;
};

/** Synchronous, so that the first frame already has the saved settings. */
export type SettingsStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
};

export type Network = {
  isConnected: () => Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};

export type Links = {
  openWebsite: (url: string) => Promise<void>;
  openDirections: (destination: Position) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export type MapViewport = { centre: Position; zoom: number };

/** The map only places `view`, with its middle on the position. */
export type MapMarker = { id: string; position: Position; isOnTop: boolean; view: ReactElement };

/** The map fills its parent. */
export type MapViewProps = {
  /** The map moves here whenever this changes. */
  viewport: MapViewport;
  /** A viewport's centre is the middle of what these leave free. */
  insets: { top: number; bottom: number };
  /** The map's logo and attribution stay above the sheet. */
  sheetHeight: number;
  markers: MapMarker[];
  dark: boolean;
  /** The map has come to rest. */
  onViewportChange: (viewport: MapViewport) => void;
  onLoadError: () => void;
};
