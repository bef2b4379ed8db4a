import crown from '@iconify-icons/game-icons/crown';
import megaphone from '@iconify-icons/game-icons/megaphone';
import sparrow from '@iconify-icons/game-icons/sparrow';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';

import { Banner } from '@/components/banner';
import { Celebration } from '@/components/celebration';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonRows } from '@/components/skeleton';
import { TextButton } from '@/components/text-button';
import { CenteredHeader } from '@/features/account/centered-header';
import { colors } from '@/theme/tokens';

import { OfferPicker } from './offer-picker';
import { useBillingMutation, useHasPlus, useOffersQuery } from './plus-queries';

type BillingMutation = ReturnType<typeof useBillingMutation>;

export function PlusScreen() {
  const hasPlus = useHasPlus();
  const mutation = useBillingMutation();
  const isRestoring = mutation.isPending && mutation.variables.kind === 'restore';

  return (
    <Screen
      header={
        <CenteredHeader
          icon={crown}
          title="Lobbylark Plus"
          subtitle="All of Lobbylark, with no ads."
        />
      }
    >
      {hasPlus ? (
        <EmptyState
          icon={BadgeCheck}
          color={colors.success}
          action={{ label: 'Back to Radar', onPress: () => router.dismissTo('/') }}
          title={mutation.data === 'restored' ? 'Plus is back' : 'You have Plus'}
          message="Ads are off. Thanks for backing Lobbylark! You can change or cancel your plan in your app store."
        >
          {mutation.isSuccess && <Celebration />}
        </EmptyState>
      ) : (
        <>
          <Benefits />
          <OutcomeBanner mutation={mutation} />
          <Offers mutation={mutation} />
          <TextButton
            label={isRestoring ? 'Restoring…' : 'Restore purchase'}
            isDisabled={mutation.isPending}
            onPress={() => mutation.mutate({ kind: 'restore' })}
          />
        </>
      )}
    </Screen>
  );
}

function Benefits() {
  return (
    <RowGroup>
      <ListRow
        icon={megaphone}
        color={colors.primary}
        title="No more sponsor cards"
        description="Just games and items in your lists."
      />
      <ListRow
        icon={sparrow}
        color={colors.success}
        title="Help keep Lobbylark running"
        description="Every other feature stays free for everyone."
      />
    </RowGroup>
  );
}

function OutcomeBanner({ mutation }: { mutation: BillingMutation }) {
  if (mutation.isError) {
    const isPurchase = mutation.variables.kind === 'purchase';
    return (
      <Banner
        isAlert
        icon={CircleAlert}
        color={colors.error}
        title={isPurchase ? 'The purchase didn’t go through' : 'Couldn’t check your purchases'}
        message="Check your connection and your app store account, then try again."
      />
    );
  }
  const infoProps = { isAlert: true, icon: Info, color: colors.info };
  if (mutation.data === 'cancelled') {
    return <Banner {...infoProps} title="Purchase cancelled" message="You weren’t charged." />;
  }
  if (mutation.data === 'nothing_to_restore') {
    const message = 'Make sure you’re using the app store account that bought Plus.';
    return <Banner {...infoProps} title="No purchase found" message={message} />;
  }
  return null;
}

function Offers({ mutation }: { mutation: BillingMutation }) {
  const { data: offers, isError, isFetching, refetch } = useOffersQuery();

  if (offers === undefined) {
    return isError ? (
      <ErrorState
        title="Couldn’t reach the store"
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    ) : (
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  }
  if (offers.length === 0) {
    return <EmptyState icon={crown} title="Plus isn’t for sale right now" />;
  }
  return (
    <OfferPicker
      offers={offers}
      isPurchasing={mutation.isPending && mutation.variables.kind === 'purchase'}
      isDisabled={mutation.isPending && mutation.variables.kind === 'restore'}
      onPurchase={(offerId) => mutation.mutate({ kind: 'purchase', offerId })}
    />
  );
}
