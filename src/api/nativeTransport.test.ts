// The other tests replace axios's adapter. These keep it, with React Native's own XMLHttpRequest
// and FormData, and replace only the native networking module.
import { DeviceEventEmitter, Networking } from 'react-native';

const REFERENCE = 'R-2027-480184';
const REQUEST_ID = 1;
const PHOTO = { uri: 'file:///photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
    addListener: (name, listener) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
  },
}));

// axios reads these globals when it loads, so the app's modules are loaded after them.
Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
});
const { createApiClient } = jest.requireActual('./client');
const { fetchContent } = jest.requireActual('./content');
const { postReport } = jest.requireActual('./reports');
const { unitsResource } = jest.requireActual('./units');

const client = createApiClient({
  apiUrl: 'https://api.example',
  getSettings: () => ({ language: 'cyrillic', installId: 'install-1' }),
  isOnline: () => Promise.resolve(true),
});

/** Waits for the request to reach the native module, and gives it its id as the module does. */
async function acceptRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const [, , url, headers, data, , , , assignId] = Networking.sendRequest.mock.lastCall;
  assignId(REQUEST_ID);
  return { url, headers, data };
}

function emitResponse(status: number, body: string) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}, '']);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, '', false]);
}

async function startUpload() {
  const formData = new FormData();
  formData.append('report', '{"text":"Ђ"}');
  formData.append('photos', PHOTO);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = postReport(client, formData, { signal: controller.signal, onProgress }).catch(
    error => error,
  );
  return { ...(await acceptRequest()), controller, onProgress, result };
}

it('hands the report and the photo file to the native module as parts', async () => {
  const { data } = await startUpload();

  expect(data.getParts()).toMatchObject([
    { fieldName: 'report', string: '{"text":"Ђ"}' },
    { fieldName: 'photos', uri: PHOTO.uri },
  ]);
});

it('leaves the multipart content type to the native module', async () => {
  const { headers } = await startUpload();

  expect(headers).not.toHaveProperty('content-type');
});

it('reports the progress of an upload', async () => {
  const { onProgress } = await startUpload();

  DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 250, 1000]);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves an upload with its reference', async () => {
  const { result } = await startUpload();

  emitResponse(201, JSON.stringify({ reference: REFERENCE }));

  expect(await result).toBe(REFERENCE);
});

it('aborts the native request', async () => {
  const { controller } = await startUpload();

  controller.abort();

  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

it('keeps cached content on a 304 without a body', async () => {
  const cached = { body: { items: [] }, etag: '"v1"' };
  const result = fetchContent(client, unitsResource, cached);
  await acceptRequest();

  emitResponse(304, '');

  expect(await result).toBe(cached);
});
