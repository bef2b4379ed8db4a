import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { GameList } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import { Row } from '@/components/stack';
import { AlertsButton } from '@/features/alerts/alerts-button';
import { useIsCompact } from '@/features/games/use-is-compact';
import { WalletChips } from '@/features/missions/wallet-chips';
import { formatAge } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-time';
import { spacing } from '@/theme/tokens';

import type { GameSearch } from './use-game-search';

const MAX_SEARCH_LENGTH = 2000;

function useSubtitle(list: GameList | undefined): string {
  const { dataSourceLabel } = useServices();
  const now = useNow();
  const isCompact = useIsCompact();

  if (!list?.fetchedAt) return dataSourceLabel ?? 'Find games worth playing';
  const source = dataSourceLabel ?? formatCount(list.games.length, 'game');
  const age = formatAge(list.fetchedAt, now);
  return isCompact ? `${source} · ${age}` : `${source} · updated ${age}`;
}

export function RadarHeader({ list, search }: { list: GameList | undefined; search: GameSearch }) {
  const subtitle = useSubtitle(list);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const toggleSearch = () => {
    search.changeText('');
    setIsSearchOpen(!isSearchOpen);
  };

  return (
    <Header
      title="Radar"
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? 'Close search' : 'Search games'}
            onPress={toggleSearch}
          />
          <AlertsButton />
        </>
      }
    >
      {isSearchOpen ? (
        <SearchField
          label="Search games"
          placeholder="Game name, link or place ID"
          autoFocus
          maxLength={MAX_SEARCH_LENGTH}
          value={search.text}
          onChangeText={search.changeText}
          onSubmitEditing={search.submit}
        />
      ) : (
        <Shortcuts />
      )}
    </Header>
  );
}

function Shortcuts() {
  return (
    <Row isWrapping style={styles.shortcuts}>
      <WalletChips />
      <Row style={styles.growing}>
        <Button
          label="Economy"
          icon={ShoppingBag}
          tone="light"
          size="small"
          onPress={() => router.push('/economy')}
          style={styles.growing}
        />
        <IconButton
          icon={Bookmark}
          label="Saved games"
          onPress={() => router.push('/games/saved')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcuts: { rowGap: 0, marginVertical: -spacing.xs },
  growing: { flexGrow: 1 },
});
