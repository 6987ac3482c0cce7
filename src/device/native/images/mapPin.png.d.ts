import type { ImageRequireSource } from 'react-native';

declare const mapPin: ImageRequireSource;
export default mapPin;
