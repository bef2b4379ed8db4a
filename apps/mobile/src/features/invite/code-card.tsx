import threeFriends from '@iconify-icons/game-icons/three-friends';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Card } from '@/components/card';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useRecordActivity } from '@/db/activity';
import { useServices } from '@/services/services-context';
import { BORDER_WIDTH, colors, radii, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { formatReferralCode } from './referral-code';

export function CodeCard({ referralCode }: { referralCode: string }) {
  const { shareSheet } = useServices();
  const saveActivity = useRecordActivity();
  const formattedCode = formatReferralCode(referralCode);

  const copyMutation = useMutation({
    async mutationFn() {
      await Clipboard.setStringAsync(formattedCode);
      showToast({ kind: 'success', title: 'Code copied' });
      saveActivity({ kind: 'code_shared' });
    },
  });
  const shareMutation = useMutation({
    async mutationFn() {
      const message = `I find Roblox games with Lobbylark. Get the app, open Missions, then Invite codes, and enter my code: ${formattedCode}`;
      if (await shareSheet.shareText(message)) saveActivity({ kind: 'code_shared' });
    },
  });

  return (
    <Card>
      <Column gap="xs" style={styles.introduction}>
        <ArtToken icon={threeFriends} color={colors.highlight} size={64} />
        <Text role="heading" variant="heading">
          Your code
        </Text>
        <Text variant="caption" align="center">
          A friend can enter it during their first week with Lobbylark.
        </Text>
      </Column>
      <View
        accessible
        role="img"
        aria-label={`Your code: ${referralCode.split('').join(' ')}`}
        style={styles.codeFrame}
      >
        <Text
          variant="title"
          align="center"
          color={colors.warning}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.code}
        >
          {formattedCode}
        </Text>
      </View>
      <ButtonRow>
        <Button label="Copy" tone="neutral" icon={Copy} onPress={() => copyMutation.mutate()} />
        <Button label="Share" icon={Share2} onPress={() => shareMutation.mutate()} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center' },
  codeFrame: {
    paddingVertical: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 3 },
});
