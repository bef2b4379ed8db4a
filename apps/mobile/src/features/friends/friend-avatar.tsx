import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { GradientFill } from '@/components/gradient-fill';
import { Text } from '@/components/text';
import { colors, gradients, radii } from '@/theme/tokens';

const AVATAR_GRADIENTS = [
  gradients.blue,
  gradients.violet,
  gradients.orange,
  gradients.green,
  gradients.header,
];

/** The first character of `name`, on a gradient that the name determines. */
export function FriendAvatar({ name }: { name: string }) {
  const [initial = ''] = splitGraphemes(name);
  const gradientIndex = ((name.codePointAt(0) ?? 0) + name.length) % AVATAR_GRADIENTS.length;

  return (
    <View aria-hidden style={styles.avatar}>
      <GradientFill gradient={AVATAR_GRADIENTS[gradientIndex] ?? gradients.slate} />
      <Text variant="figure" color={colors.white} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
