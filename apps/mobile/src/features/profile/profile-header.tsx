import pawPrint from '@iconify-icons/game-icons/paw-print';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { GlassToken } from '@/components/art-token';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { SignInButton } from '@/features/account/sign-in-button';
import { useAchievementSummary } from '@/features/achievements/achievement-queries';
import { XpBar } from '@/features/achievements/xp-bar';
import { colors } from '@/theme/tokens';

export function ProfileHeader() {
  const summary = useAchievementSummary();

  return (
    <Header
      title="Profile"
      hasOverlap
      actions={
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      }
    >
      <Row gap="lg">
        <GlassToken icon={pawPrint} size={76} />
        <Column isFlexible>
          <Row isSpaceBetween isWrapping>
            <Text variant="figure" color={colors.white}>
              {summary && `Level ${summary.level}`}
            </Text>
            <SignInButton />
          </Row>
          {summary && <XpBar summary={summary} />}
        </Column>
      </Row>
    </Header>
  );
}
