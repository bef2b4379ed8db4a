import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ProviderProps } from 'react-native-paper';

import { Icon, type IconSource } from './icon';

/** The Material icon names that the date picker's calendar asks for. */
const ICONS_BY_NAME: Partial<Record<string, IconSource>> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-down': ChevronDown,
  'chevron-up': ChevronUp,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

/** Makes Paper draw Lucide icons, so that the app needs no icon font. */
export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => {
    const icon = ICONS_BY_NAME[name];
    return icon && <Icon icon={icon} size={size} color={color} />;
  },
};
