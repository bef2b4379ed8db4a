import Constants from 'expo-constants';
import Bird from 'lucide-react-native/icons/bird';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Palette from 'lucide-react-native/icons/palette';
import Server from 'lucide-react-native/icons/server';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';

import { Card } from '@/components/card';
import { DetailHero } from '@/components/detail-hero';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors } from '@/theme/tokens';

const PRIVACY_FACTS = [
  {
    icon: Smartphone,
    color: colors.success,
    title: 'Your records stay on this phone',
    description:
      'Sessions, friends, earnings and missions need no account. We never ask for your Roblox login.',
  },
  {
    icon: Server,
    color: colors.info,
    title: 'What our server sees',
    description:
      'The games and items you look up, your four coach scores, finished offers and an anonymous invite code. None of it carries your name.',
  },
  {
    icon: Lock,
    color: colors.warning,
    title: 'Backups are encrypted',
    description:
      'If you sign in, your phone locks the backup before sending it. We use your email to send a code, and don’t keep it.',
  },
  {
    icon: Megaphone,
    color: colors.primary,
    title: 'Ads don’t follow you',
    description:
      'They learn nothing about you. If you allow it, they learn your top genre and nothing else.',
  },
  {
    icon: EyeOff,
    color: colors.highlight,
    title: 'No tracking',
    description: 'There are no analytics and no advertising ID, and we don’t store IP addresses.',
  },
];

const CREDITS = [
  {
    icon: Palette,
    title: 'Art from game-icons.net',
    description:
      'By Lorc, Delapouite, Skoll, sbed and the site’s other contributors. Licensed under CC BY 3.0 and recolored.',
  },
  { icon: Shapes, title: 'Icons by Lucide', description: 'Licensed under the ISC License.' },
  {
    icon: Type,
    title: 'Baloo 2 and Be Vietnam Pro',
    description:
      'Fonts by Ek Type and the Be Vietnam Pro authors, under the SIL Open Font License.',
  },
];

export function AboutScreen() {
  const version = Constants.expoConfig?.version;

  return (
    <Screen
      header={
        <DetailHero title="Lobbylark" icon={Bird} tags={version ? [`Version ${version}`] : []} />
      }
    >
      <Card>
        <Text variant="subheading">An independent fan app</Text>
        <Text color={colors.textMuted}>
          Lobbylark is not affiliated with or endorsed by Roblox Corporation. Roblox and Robux are
          trademarks of Roblox Corporation.
        </Text>
        <Text color={colors.textMuted}>
          Playing games doesn’t earn Robux. Lobbylark coins are just for fun and have no cash value.
        </Text>
      </Card>

      <SectionHeading title="Your privacy" icon={ShieldCheck} />
      <RowGroup>
        {PRIVACY_FACTS.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </RowGroup>

      <SectionHeading title="Credits" icon={Heart} />
      <RowGroup>
        {CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </RowGroup>
    </Screen>
  );
}
