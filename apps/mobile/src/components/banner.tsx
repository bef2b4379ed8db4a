import type { ReactNode } from 'react';

import { colors } from '@/theme/tokens';

import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface BannerProps {
  icon: IconSource;
  title: string;
  message?: string;
  color?: string;
  /** Makes screen readers announce the banner when it appears. */
  isAlert?: boolean;
  trailing?: ReactNode;
}

/** A card with a coloured border, for a warning, a tip or a failure. */
export function Banner({
  icon,
  title,
  message,
  color = colors.warning,
  isAlert = false,
  trailing,
}: BannerProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card layout={isLargeText ? 'column' : 'row'} borderColor={color}>
      <Icon icon={icon} size={22} color={color} />
      <Column
        isFlexible={!isLargeText}
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
      >
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </Column>
      {trailing}
    </Card>
  );
}
