import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from './Icon';
import { PhotoViewer } from './PhotoViewer';
import { RemoteImage } from './RemoteImage';
import { Touchable } from './Touchable';

interface ZoomableImageProps {
  url: string;
  label: string;
  placeholderIcon?: IconName;
  style: StyleProp<ViewStyle>;
}

/** A cropped image that opens whole, in `PhotoViewer`, when it is pressed. */
export function ZoomableImage({ url, label, placeholderIcon, style }: ZoomableImageProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <>
      <Touchable label={label} onPress={() => setIsZoomed(true)}>
        <RemoteImage url={url} placeholderIcon={placeholderIcon} style={style} />
      </Touchable>
      {isZoomed && <PhotoViewer url={url} label={label} onClose={() => setIsZoomed(false)} />}
    </>
  );
}
