import { Linking, Platform } from 'react-native';
import type { LinkOpener } from '../types';

/** iOS asks before it dials, and reports Cancel in the same way as a phone that cannot call. */
async function wasCallCancelled(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

export const links: LinkOpener = {
  // `canOpenURL` is not asked first: it can be false for a URL that opens, such as an emergency call.
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await wasCallCancelled(url))) {
        throw error;
      }
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
