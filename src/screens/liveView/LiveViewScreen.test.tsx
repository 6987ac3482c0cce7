import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, flushUpdates } from '../../../test/renderApp';
import { FRAME_TIMEOUT_MS } from './Camera';

const JPEG_CAMERA = {
  id: 'office',
  title: 'Document office',
  stream_url: 'https://camera.example/office.jpg',
  kind: 'jpeg_refresh',
  refresh_s: 5,
};
const HLS_CAMERA = { ...JPEG_CAMERA, kind: 'hls', stream_url: 'https://camera.example/"><b>.m3u8' };

async function openLiveView(reply) {
  const environment = await renderApp();
  environment.server.setReply('GET /live-views', reply);
  await pressControl(/^Live view/);
  return environment;
}

const openCamera = camera => openLiveView({ body: { items: [camera] } });
const listFrames = () => screen.queryAllByRole('img', { name: 'Document office' });
const fireFrameEvent = eventName => flushUpdates(() => fireEvent(listFrames().at(-1), eventName));

it('shows a skeleton while loading', async () => {
  await openLiveView('hang');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it.each([
  [{ body: { items: [] } }, 'No camera is available'],
  ['drop', 'The server cannot be reached'],
])('explains the list reply %j', async (reply, expected) => {
  await openLiveView(reply);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the offline banner', async () => {
  const { device } = await openCamera(JPEG_CAMERA);

  await flushUpdates(() => device.network.setOnline(false));

  expect(screen.getByText(/^Offline – last updated at/)).toBeOnTheScreen();
});

it('shows when the picture was last refreshed', async () => {
  await openCamera(JPEG_CAMERA);

  await fireFrameEvent('load');

  expect(screen.getByText(/^Last refreshed at \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
});

it('loads the next picture over the current one after refresh_s', async () => {
  await openCamera(JPEG_CAMERA);
  await fireFrameEvent('load');

  await advanceTime(5000);

  expect(new Set(listFrames().map(frame => frame.props.source.uri)).size).toBe(2);
});

it('loads nothing in the background', async () => {
  const { device } = await openCamera(JPEG_CAMERA);
  await fireFrameEvent('load');

  await advanceTime(60_000, () => device.lifecycle.setForeground(false));

  expect(listFrames()).toEqual([]);
});

it('is unavailable when a picture fails', async () => {
  await openCamera(JPEG_CAMERA);

  await fireFrameEvent('error');

  expect(screen.getByText('Live view unavailable')).toBeOnTheScreen();
});

it('requests a picture again on Retry', async () => {
  await openCamera(JPEG_CAMERA);
  await fireFrameEvent('error');

  await pressControl('Retry');

  expect(listFrames()).toHaveLength(1);
});

it('is unavailable when the HLS page reports an error', async () => {
  await openCamera(HLS_CAMERA);

  await flushUpdates(() => fireEvent(screen.getByTestId('web-view'), 'message', 'error'));

  expect(screen.getByText('Live view unavailable')).toBeOnTheScreen();
});

it('is unavailable when the HLS stream stalls', async () => {
  await openCamera(HLS_CAMERA);
  await flushUpdates(() => fireEvent(screen.getByTestId('web-view'), 'message', 'frame'));

  await advanceTime(FRAME_TIMEOUT_MS);

  expect(screen.getByText(/Last picture received at/)).toBeOnTheScreen();
});

it("escapes the stream's URL in the player page", async () => {
  await openCamera(HLS_CAMERA);

  expect(screen.getByTestId('web-view').props.source.html).not.toContain('<b>');
});
