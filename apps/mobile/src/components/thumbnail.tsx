import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, type Gradient } from '@/theme/tokens';

import { GradientFill } from './gradient-fill';
import { Icon, type IconSource } from './icon';

const CORNER_RADIUS_RATIO = 0.28;
const ICON_SIZE_RATIO = 0.6;

interface ThumbnailProps {
  uri: string | null;
  size: number;
  /** Drawn until the image loads, and when `uri` is null or fails. */
  placeholderIcon: IconSource;
  gradient?: Gradient;
}

/** A decorative square image: the text beside it must name its subject. */
export function Thumbnail({
  uri,
  size,
  placeholderIcon,
  gradient = gradients.slate,
}: ThumbnailProps) {
  // The URI is stored instead of a flag, because a list recycles this component for other rows.
  const [loadedUri, setLoadedUri] = useState<string>();

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <GradientFill gradient={gradient} />
      {loadedUri !== uri && (
        <Icon
          icon={placeholderIcon}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color={colors.white}
        />
      )}
      {uri !== null && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          onLoad={() => {
            setLoadedUri(uri);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
