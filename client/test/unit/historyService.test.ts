import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { HISTORY_MAX_SCANS } from '@binocle/common';
import { createHistoryService } from '../../services/historyService.ts';
import { connect } from '../../storage/connection.ts';
import { createFakePhone } from '../support/fakePhone.ts';

const PHOTO = { type: 'photo', uri: 'file:///cache/jar.jpg' };
const TEXT = { type: 'text', text: 'jar' };

const answerNamed = (itemName) => ({
  itemName,
  categoryId: 'glass',
  confidence: 1,
  hasRule: true,
  bin: { localName: 'Stiklas', colourHex: null },
});

let phone;
let history;

beforeEach(() => {
  phone = createFakePhone();
  history = createHistoryService(phone.device, connect(phone.device.database));
});
afterEach(() => phone.dispose());

const addMany = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => history.add(TEXT, answerNamed(`Item ${index}`))),
  );

test('the oldest scan goes, with its thumbnail, at the cap', async () => {
  await history.add(PHOTO, answerNamed('Oldest'));
  await addMany(HISTORY_MAX_SCANS);

  expect(phone.scans()).toHaveLength(HISTORY_MAX_SCANS);
  expect(phone.scans()[0].item_name).toBe('Item 0');
  expect(phone.thumbnails.size).toBe(0);
});

test('a scan is not added if the trim to the cap fails', async () => {
  await addMany(HISTORY_MAX_SCANS);
  await phone.device.database.execAsync(
    "CREATE TRIGGER fault BEFORE DELETE ON scans BEGIN SELECT raise(ABORT, 'disk fault'); END",
  );

  expect(await history.add(TEXT, answerNamed('Newest'))).toMatchObject({ isSaved: false });
  expect(phone.scans()).toHaveLength(HISTORY_MAX_SCANS);
});

test('a kill in the middle of a write leaves the history sound and as it was', async () => {
  await addMany(3);
  const { sqlite } = phone.device.database;
  const writer = fork(path.join(__dirname, '../support/killedWriter.mts'), [sqlite.name], {
    execArgv: ['--import', 'tsx'],
  });

  expect(await once(writer, 'exit')).toEqual([null, 'SIGKILL']);
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(phone.scans().map(({ query }) => query)).toEqual(['jar', 'jar', 'jar']);
});

test('a scan made after the clock was set back is still the newest', async () => {
  await history.add(TEXT, answerNamed('First'));
  phone.device.now = () => new Date('2001-01-01');
  await history.add(TEXT, answerNamed('Second'));

  expect(await history.list(2)).toMatchObject([{ itemName: 'Second' }, { itemName: 'First' }]);
});

test('a removed scan takes its own thumbnail with it', async () => {
  const removed = await history.add(PHOTO, answerNamed('Removed'));
  const kept = await history.add(PHOTO, answerNamed('Kept'));
  await history.remove(removed.scan.id);

  expect([...phone.thumbnails.keys()]).toEqual([kept.scan.thumbnailPath]);
});

test('a thumbnail that cannot be kept does not stay in the cache', async () => {
  phone.device.thumbnails.keep = () => Promise.reject(new Error('The disk is full.'));

  await history.add(PHOTO, answerNamed('Glass jar'));

  expect(phone.temporaryPhotos.size).toBe(0);
});

test('the sweep for strays spares a thumbnail that has a record', async () => {
  await history.add(PHOTO, answerNamed('Kept'));
  await history.removeStrayThumbnails();

  expect(phone.thumbnails.size).toBe(1);
});

test('a description with quotes and SQL words is stored unchanged', async () => {
  const text = `'); DROP TABLE scans; -- "jar"`;
  const { scan } = await history.add({ type: 'text', text }, answerNamed('Glass jar'));

  expect(await history.get(scan.id)).toEqual({ ...scan, query: text });
});
