import type { ComponentType } from 'react';

export interface MapMarker {
  id: string;
  lat: number;
  lon: number;
  label: string;
}

/** The map fills its parent. It never receives the user's position. */
export interface MapViewProps {
  markers: MapMarker[];
  /** The camera centers on this marker. Without one, it fits all markers. */
  selectedMarkerId?: string;
  isDark: boolean;
  onMarkerPress?: (markerId: string) => void;
  onLoad: () => void;
  /** Called when the map cannot start. Missing tiles raise no event: `onLoad` never fires. */
  onError: () => void;
}

/** The web view fills its parent. */
export interface WebViewProps {
  source: { html: string } | { uri: string };
  accessibilityLabel: string;
  backgroundColor: string;
  isScriptEnabled: boolean;
  /** Called for each navigation after the initial document. Returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (data: string) => void;
  onLoad?: () => void;
  onError?: () => void;
}

/** The picker opens when it is mounted, and calls exactly one of its two callbacks. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  initialValue: Date;
  maximumDate?: Date;
  /** BCP 47 tag of the interface language. */
  languageTag: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DeviceComponents {
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
