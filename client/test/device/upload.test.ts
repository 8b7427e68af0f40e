import { fail, Networking, reply, REQUEST_ID } from './mocks/networking.ts';
import { createServices } from '../../services/createServices.ts';
import { createFakePhone } from '../support/fakePhone.ts';

const PHOTO = { type: 'photo', uri: 'file:///cache/jar.jpg' };

let phone;
let screen;

beforeEach(() => {
  jest.useFakeTimers();
  screen = new AbortController();
  phone = createFakePhone({ serverUrl: 'https://server.example' });
  phone.device.photos.uploadPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
});

afterEach(() => phone.dispose());

/** Returns once the native module has the request. */
async function startUpload() {
  const attempt = { region: { id: 'LT-13' }, language: 'lt', signal: screen.signal };
  const failure = createServices(phone.device)
    .identify(PHOTO, attempt)
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  const [request] = Networking.sendRequest.mock.lastCall;
  return { request, failure };
}

test('the native module gets the fields, and then the photo as a file', async () => {
  const { request } = await startUpload();

  expect(request.data.formData).toMatchObject([
    { fieldName: 'regionId', string: 'LT-13' },
    { fieldName: 'language', string: 'lt' },
    { fieldName: 'photo', uri: PHOTO.uri },
  ]);
});

test('the content type is left to the native module, which knows the boundary', async () => {
  const { request } = await startUpload();

  expect(Object.keys(request.headers)).toEqual(['accept', 'x-device-id']);
});

test('no native timeout is set, as Android would report it as a lost connection', async () => {
  const { request } = await startUpload();

  expect(request.timeout).toBe(0);
});

test('20 s without a reply is a timeout', async () => {
  const { failure } = await startUpload();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});

test('leaving the screen aborts the native request', async () => {
  await startUpload();

  screen.abort();

  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('a native failure is a lack of connection', async () => {
  const { failure } = await startUpload();

  fail('The Internet connection appears to be offline.');

  expect(await failure).toMatchObject({ kind: 'offline' });
});

test('a refusal keeps the code that the server sent', async () => {
  const { failure } = await startUpload();

  reply(400, { error: { code: 'photo_unreadable', message: 'Cut off.' } });

  expect(await failure).toMatchObject({ kind: 'rejected', code: 'photo_unreadable' });
});

test('a timeout after the signal was lost is a lack of connection', async () => {
  const { failure } = await startUpload();

  phone.goOffline();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ kind: 'offline' });
});
