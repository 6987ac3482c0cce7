import { fireEvent, render, screen } from '@testing-library/react-native';
import type { WebViewProps } from '../componentTypes';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'RNCWebView' }));

function renderWebView(props: Partial<WebViewProps> = {}) {
  render(
    <WebView
      source={{ html: '<p>Text</p>' }}
      accessibilityLabel="Article"
      backgroundColor="white"
      isScriptEnabled={false}
      shouldLoadUrl={() => false}
      {...props}
    />,
  );
  return screen.getByLabelText('Article');
}

it('routes every origin and new window through the handler, with scripts off', () => {
  expect(renderWebView().props).toMatchObject({
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
    javaScriptEnabled: false,
  });
});

it.each([
  [{ html: '<p>Text</p>' }, 'about:blank'],
  [{ uri: 'https://police.example/a' }, 'https://police.example/a'],
])('loads the initial document of %j without asking', (source, url) => {
  const { onShouldStartLoadWithRequest } = renderWebView({ source }).props;

  expect(onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(true);
});

it('cancels a navigation that shouldLoadUrl refuses', () => {
  const shouldLoadUrl = jest.fn(() => false);
  const { onShouldStartLoadWithRequest } = renderWebView({ shouldLoadUrl }).props;

  expect(onShouldStartLoadWithRequest({ url: 'tel:122' })).toBe(false);
  expect(shouldLoadUrl).toHaveBeenCalledWith('tel:122');
});

it.each([
  ['https://video.example/embed', true],
  ['tel:122', false],
])('decides on the embedded frame %s without asking', (url, expected) => {
  const shouldLoadUrl = jest.fn();
  const { onShouldStartLoadWithRequest } = renderWebView({ shouldLoadUrl }).props;

  expect(onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(expected);
  expect(shouldLoadUrl).not.toHaveBeenCalled();
});

it("passes on the data of the page's message", () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', { nativeEvent: { data: 'playing' } });

  expect(onMessage).toHaveBeenCalledWith('playing');
});

it.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the event %s as an error',
  eventName => {
    const onError = jest.fn();

    fireEvent(renderWebView({ onError }), eventName, { nativeEvent: {} });

    expect(onError).toHaveBeenCalledWith();
  },
);
