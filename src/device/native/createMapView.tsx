import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { YamapInstance } from 'react-native-yamap-plus';
import type { MapViewProps } from '../componentTypes';
import { YandexMap } from './YandexMap';

/** The map SDK starts when the first map is shown, and never without `apiKey`. */
export function createMapView(apiKey: string | null): ComponentType<MapViewProps> {
  // The SDK accepts its key once per process, so a failure is not retried.
  let initialization: Promise<void> | undefined;

  async function initializeSdk(): Promise<void> {
    if (!apiKey) {
      throw new Error('mapApiKey is not set');
    }
    initialization ??= YamapInstance.init(apiKey);
    await initialization;
  }

  return function MapView({ onError, ...props }: MapViewProps) {
    const [isSdkReady, setIsSdkReady] = useState(false);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      let isMounted = true;
      initializeSdk().then(
        () => setIsSdkReady(true),
        () => isMounted && reportError(),
      );
      return () => {
        isMounted = false;
      };
    }, []);

    // The native view crashes when it is created before the SDK has started.
    return isSdkReady ? <YandexMap {...props} /> : null;
  };
}
