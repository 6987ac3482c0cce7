import { Linking } from 'react-native';
import type { LinkOpener } from '../types';

export const links: LinkOpener = {
  // `canOpenURL` is not consulted: it can be false for a URL that opens, such as an emergency call.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
