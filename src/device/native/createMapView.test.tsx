import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { YamapInstance } from 'react-native-yamap-plus';
import type { MapViewProps } from '../componentTypes';
import { createMapView } from './createMapView';

const mockCamera = { setCenter: jest.fn(), fitMarkers: jest.fn() };

jest.mock('react-native-yamap-plus', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    YamapInstance: { init: jest.fn() },
    Marker: (props: object) => createElement('MarkerView', { testID: 'marker', ...props }),
    Yamap({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCamera);
      return createElement('YamapView', { testID: 'map', ...props });
    },
  };
});

const CENTER = { id: 'center', lat: 44.77, lon: 17.19, label: 'Center' };
const NORTH = { id: 'north', lat: 44.9, lon: 17.3, label: 'North' };

function buildProps(overrides: Partial<MapViewProps> = {}): MapViewProps {
  return {
    markers: [CENTER, NORTH],
    isDark: false,
    onLoad: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
}

async function renderLoadedMap(props: MapViewProps) {
  const MapView = createMapView('key');
  await renderAsync(<MapView {...props} />);
  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  return MapView;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(YamapInstance.init).mockResolvedValue();
});

it('reports an error and does not start the SDK without a key', async () => {
  const MapView = createMapView(null);
  const props = buildProps();

  await renderAsync(<MapView {...props} />);

  expect(props.onError).toHaveBeenCalledTimes(1);
  expect(YamapInstance.init).not.toHaveBeenCalled();
});

it('reports an error when the SDK fails to start', async () => {
  jest.mocked(YamapInstance.init).mockRejectedValue(new Error('invalid key'));
  const MapView = createMapView('key');
  const props = buildProps();

  await renderAsync(<MapView {...props} />);

  expect(props.onError).toHaveBeenCalledTimes(1);
});

it('mounts no native map before the SDK has started', () => {
  jest.mocked(YamapInstance.init).mockReturnValue(new Promise(() => undefined));
  const MapView = createMapView('key');

  render(<MapView {...buildProps()} />);

  expect(screen.queryByTestId('map')).toBeNull();
});

it('starts the SDK once for several maps', async () => {
  const MapView = await renderLoadedMap(buildProps());

  await renderAsync(<MapView {...buildProps()} />);

  expect(jest.mocked(YamapInstance.init).mock.calls).toEqual([['key']]);
});

it.each(['followUser', 'showUserPosition'])('omits the prop %s', async propName => {
  await renderLoadedMap(buildProps());

  expect(screen.getByTestId('map').props).not.toHaveProperty(propName);
});

it('centers on the selected marker', async () => {
  await renderLoadedMap(buildProps({ selectedMarkerId: 'north' }));

  expect(mockCamera.setCenter).toHaveBeenCalledWith({ lat: 44.9, lon: 17.3 }, 15);
});

it('fits the markers once, even when they are reordered', async () => {
  const MapView = await renderLoadedMap(buildProps());

  await screen.rerenderAsync(<MapView {...buildProps({ markers: [NORTH, CENTER] })} />);

  expect(mockCamera.fitMarkers).toHaveBeenCalledTimes(1);
});

it('reports the id of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await renderLoadedMap(buildProps({ markers: [NORTH], onMarkerPress }));

  fireEvent.press(screen.getByTestId('marker'));

  expect(onMarkerPress).toHaveBeenCalledWith('north');
});
