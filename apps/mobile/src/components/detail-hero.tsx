import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GlassToken } from './art-token';
import { Chip } from './chip';
import { Header, HeaderTitle, type HeaderProps } from './header';
import type { IconSource } from './icon';
import { Column, Row } from './stack';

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
          <HeaderTitle title={title} variant="figure" />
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
