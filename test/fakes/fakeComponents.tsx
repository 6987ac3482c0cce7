import { Pressable, View } from 'react-native';
import type { DatePickerProps, MapViewProps, WebViewProps } from '../../src/device/componentTypes';

// Each fake puts its props on a host view, so a test can read them and fire their events:
// `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`.

export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

export function FakeWebView(props: WebViewProps) {
  return <View testID="web-view" {...props} />;
}

export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
