import type trophy from '@iconify-icons/game-icons/trophy';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

/** The default export of a `@iconify-icons/game-icons/<name>` module. */
export type Art = typeof trophy;
export type IconSource = LucideIcon | Art;

/** The body of each game-icons module is one path. Parsing it as XML would slow down lists. */
const PATH_DATA = / d="([^"]+)"/;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: string;
}

/** Draws a Lucide icon or game-icons art. It is decorative, so screen readers skip it. */
export function Icon({ icon: Source, size = 20, color = colors.text }: IconProps) {
  return (
    <View aria-hidden>
      {'body' in Source ? (
        <Svg viewBox="0 0 512 512" width={size} height={size}>
          <Path d={PATH_DATA.exec(Source.body)?.[1]} fill={color} />
        </Svg>
      ) : (
        <Source size={size} color={color} strokeWidth={2.2} />
      )}
    </View>
  );
}
