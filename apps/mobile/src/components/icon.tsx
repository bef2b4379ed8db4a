import type trophy from '@iconify-icons/game-icons/trophy';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { colors } from '@/theme/tokens';

/** The default export of a `@iconify-icons/game-icons/<name>` module. */
export type Art = typeof trophy;
export type IconSource = LucideIcon | Art;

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
        <SvgXml
          xml={`<svg viewBox="0 0 512 512">${Source.body}</svg>`}
          width={size}
          height={size}
          color={color}
        />
      ) : (
        <Source size={size} color={color} strokeWidth={2.2} />
      )}
    </View>
  );
}
