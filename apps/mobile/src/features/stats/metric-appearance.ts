import cardboardBox from '@iconify-icons/game-icons/cardboard-box';
import chart from '@iconify-icons/game-icons/chart';
import crown from '@iconify-icons/game-icons/crown';
import entryDoor from '@iconify-icons/game-icons/entry-door';
import hourglass from '@iconify-icons/game-icons/hourglass';
import moneyStack from '@iconify-icons/game-icons/money-stack';
import receiveMoney from '@iconify-icons/game-icons/receive-money';
import shoppingBag from '@iconify-icons/game-icons/shopping-bag';
import stopwatch from '@iconify-icons/game-icons/stopwatch';
import threeFriends from '@iconify-icons/game-icons/three-friends';
import thumbUp from '@iconify-icons/game-icons/thumb-up';
import trade from '@iconify-icons/game-icons/trade';

import type { IconSource } from '@/components/icon';
import { colors, gradients, type Gradient } from '@/theme/tokens';

interface MetricAppearance {
  icon: IconSource;
  color: string;
  gradient: Gradient;
}

const YELLOW = { color: colors.warning, gradient: gradients.header };
const GREEN = { color: colors.success, gradient: gradients.green };
const BLUE = { color: colors.info, gradient: gradients.blue };
const ORANGE = { color: colors.primary, gradient: gradients.orange };
const VIOLET = { color: colors.secondary, gradient: gradients.violet };
const PINK = { color: colors.highlight, gradient: gradients.header };

const APPEARANCES_BY_KEY = new Map<string, MetricAppearance>([
  ['top_games_ccu', { ...YELLOW, icon: crown }],
  ['active_player_count', { ...GREEN, icon: threeFriends }],
  ['average_session_minutes', { ...BLUE, icon: stopwatch }],
  ['trading_volume', { ...ORANGE, icon: trade }],
  ['limited_price_index', { ...VIOLET, icon: chart }],
  ['ugc_sale_count', { ...PINK, icon: shoppingBag }],
  ['hours_played', { ...YELLOW, icon: hourglass }],
  ['visits_per_hour', { ...BLUE, icon: entryDoor }],
  ['like_ratio', { ...GREEN, icon: thumbUp }],
  ['in_stock_limited_count', { ...VIOLET, icon: cardboardBox }],
  ['creator_payouts', { ...ORANGE, icon: moneyStack }],
  ['cash_out_rate', { ...GREEN, icon: receiveMoney }],
]);

/** A metric that a newer server adds gets the default appearance. */
export function getMetricAppearance(key: string): MetricAppearance {
  return APPEARANCES_BY_KEY.get(key) ?? { ...VIOLET, icon: chart };
}
