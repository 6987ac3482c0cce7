import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDeviceState, useRuntime } from '../hooks/useRuntime';
import { createStyles } from '../theme';
import { resolveFileUrl } from '../utils/links';
import { Icon, type IconName } from './Icon';

interface RemoteImageProps {
  /** Absolute, or relative to the API address. */
  url: string | null | undefined;
  /** Omit it when the text beside the image says the same. */
  label?: string;
  placeholderIcon?: IconName;
  style: StyleProp<ViewStyle>;
}

/** An image over a placeholder, which shows while it loads and when it is missing. */
export function RemoteImage({ url, label, placeholderIcon = 'image', style }: RemoteImageProps) {
  const styles = useStyles();
  const { apiUrl } = useRuntime().config;
  const isOnline = useDeviceState(state => state.isOnline);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  // A change of connectivity is a new attempt, so an image that failed offline loads on reconnect.
  const attempt = `${url} ${isOnline}`;
  return (
    <View
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
    >
      <Icon name={placeholderIcon} size={28} color="inputBorder" />
      {!!url && failedAttempt !== attempt && (
        <Image
          aria-hidden
          source={{ uri: resolveFileUrl(apiUrl, url) }}
          resizeMode="cover"
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
}));
