import { useIsFocused } from '@react-navigation/native';
import { useDeviceState } from './useRuntime';

/** True while the calling screen is the focused one and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isForeground = useDeviceState(state => state.isForeground);
  return useIsFocused() && isForeground;
}
