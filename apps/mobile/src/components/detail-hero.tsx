import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { GlassToken } from './art-token';
import { Chip } from './chip';
import { Header, type HeaderProps } from './header';
import type { IconSource } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

export const HERO_TOKEN_SIZE = 84;

interface DetailHeroProps extends Pick<
  HeaderProps,
  'actions' | 'gradient' | 'hasOverlap' | 'children'
> {
  title: string;
  tags?: readonly string[];
  icon?: IconSource;
  /** A thumbnail of `HERO_TOKEN_SIZE`, in place of `icon`. */
  image?: ReactNode;
}

export function DetailHero({
  title,
  tags = [],
  icon,
  image,
  hasOverlap = true,
  children,
  ...headerProps
}: DetailHeroProps) {
  return (
    <Header {...headerProps} hasBackButton hasOverlap={hasOverlap}>
      <Row gap="lg" style={styles.identity}>
        <GlassToken size={HERO_TOKEN_SIZE} icon={icon}>
          {image}
        </GlassToken>
        <Column isFlexible gap="xs">
          <Text
            role="heading"
            variant="figure"
            color={colors.white}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Row isWrapping>
            {tags.map((tag) => (
              <Chip key={tag} label={tag} variant="glass" />
            ))}
          </Row>
        </Column>
      </Row>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: { marginTop: -6 },
});
