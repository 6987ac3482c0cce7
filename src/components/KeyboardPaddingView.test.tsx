import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { flushUpdates } from '../../test/renderApp';
import { KeyboardPaddingView } from './KeyboardPaddingView';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;

const emitKeyboardEvent = (name: string, screenY: number) =>
  flushUpdates(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
const showKeyboard = () => emitKeyboardEvent('keyboardDidShow', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
const hideKeyboard = () => emitKeyboardEvent('keyboardDidHide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

async function renderOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<KeyboardPaddingView testID="view" />);
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  await flushUpdates(() =>
    fireEvent(screen.getByTestId('view'), 'layout', { persist() {}, nativeEvent: { layout } }),
  );
}

it('leaves no padding after the keyboard has closed', async () => {
  await renderOnAndroid();
  await showKeyboard();

  await hideKeyboard();

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

it('pads by the height of a keyboard that opens again', async () => {
  await renderOnAndroid();
  await showKeyboard();
  await hideKeyboard();

  await showKeyboard();

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
