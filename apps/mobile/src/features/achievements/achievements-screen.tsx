import trophy from '@iconify-icons/game-icons/trophy';
import { useState } from 'react';

import type { AchievementCategory } from '@/api/generated/types.gen';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { FilterChips } from '@/components/filter-chips';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import type { Option } from '@/components/option';
import { SkeletonCard } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { useIsLargeText } from '@/components/use-is-large-text';

import { AchievementCard } from './achievement-card';
import { useAchievementProgress, useAchievementSummary } from './achievement-queries';
import { NextUnlock } from './next-unlock';
import { XpBar } from './xp-bar';

type CategoryFilter = AchievementCategory | 'all';

const CATEGORY_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'explore', label: 'Explore' },
  { value: 'coach', label: 'Coach' },
  { value: 'missions', label: 'Missions' },
  { value: 'social', label: 'Social' },
  { value: 'creator', label: 'Creator' },
  { value: 'stats', label: 'Stats' },
];

function AchievementsHeader() {
  const summary = useAchievementSummary();
  const isLargeText = useIsLargeText();
  const levelChip = summary && <Chip variant="glass" label={`Level ${summary.level}`} />;

  return (
    <Header
      hasBackButton
      title="Achievements"
      subtitle={summary && `${summary.unlockedCount} of ${summary.totalCount} unlocked`}
      actions={!isLargeText && levelChip}
    >
      {isLargeText && <Row>{levelChip}</Row>}
      {summary && <XpBar summary={summary} />}
    </Header>
  );
}

function GridSkeleton() {
  const cell = (
    <Column isFlexible>
      <SkeletonCard />
    </Column>
  );
  return [0, 1, 2].map((rowIndex) => (
    <Row key={rowIndex}>
      {cell}
      {cell}
    </Row>
  ));
}

export function AchievementsScreen() {
  const [category, setCategory] = useState<CategoryFilter>('all');
  const { entries, ...query } = useAchievementProgress();
  const isLargeText = useIsLargeText();
  const visibleEntries = entries?.filter(
    (entry) => category === 'all' || entry.category === category,
  );

  return (
    <ListScreen
      header={<AchievementsHeader />}
      data={visibleEntries}
      numColumns={isLargeText ? 1 : 2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AchievementCard achievement={item} />}
      empty={
        entries ? (
          <EmptyState icon={trophy} title="Nothing here yet" message="Try another category." />
        ) : (
          <LocalQueryFallback query={query}>
            <GridSkeleton />
          </LocalQueryFallback>
        )
      }
    >
      <FilterChips
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      {visibleEntries && <NextUnlock entries={visibleEntries} />}
    </ListScreen>
  );
}
