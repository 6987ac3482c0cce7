import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { AppConfig } from '../../config/appConfig';
import type { Device } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard';
import { createMapView } from './createMapView';
import { IosDatePicker } from './IosDatePicker';
import { display } from './display';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { createLocationProvider } from './location';
import { createNetworkState } from './network';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { share } from './share';
import { WebView } from './WebView';

export function createNativeDevice({ mapApiKey }: Pick<AppConfig, 'mapApiKey'>): Device {
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    storage: AsyncStorage,
    network: createNetworkState(),
    lifecycle,
    display,
    location: createLocationProvider(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    links,
    clipboard,
    share,
    notifications: createNotifications(),
    locale,
    MapView: createMapView(mapApiKey),
    WebView,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
  };
}
