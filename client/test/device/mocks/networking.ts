import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { installFormDataPatch } from 'expo/src/winter/FormData';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// Gives this test file the phone's own XMLHttpRequest, FormData and AbortSignal in place of Node's.
// It must be imported before axios, which chooses its transport on import.
jest.requireActual('react-native/Libraries/Core/setUpXHR');
installFormDataPatch(FormData);
installAbortSignalPatch(AbortSignal);

export const REQUEST_ID = 1;

/** All that is mocked: the native module beneath them. */
export const { Networking } = NativeModules;
Networking.sendRequest.mockImplementation((_request, onCreated) => onCreated(REQUEST_ID));

export function reply(status, body) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, JSON.stringify(body)]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null]);
}

export function fail(message) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, message]);
}
