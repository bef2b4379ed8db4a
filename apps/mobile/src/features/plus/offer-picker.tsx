import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import type { BillingOffer } from '@/services/billing';
import { colors } from '@/theme/tokens';

interface OfferPickerProps {
  offers: BillingOffer[];
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (offerId: string) => void;
}

export function OfferPicker({ offers, isPurchasing, isDisabled, onPurchase }: OfferPickerProps) {
  const [selectedId, setSelectedId] = useState(offers[0]?.id);

  return (
    <>
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer.id === selectedId}
            onPress={() => setSelectedId(offer.id)}
          />
        ))}
      </Column>
      {selectedId !== undefined && (
        <Button
          label="Get Plus"
          tone="warning"
          isBusy={isPurchasing}
          isDisabled={isDisabled}
          onPress={() => onPurchase(selectedId)}
        />
      )}
      <Text variant="caption" align="center">
        Renews until you cancel it in your app store. If you’re under 18, ask a parent first.
      </Text>
    </>
  );
}

interface OfferCardProps {
  offer: BillingOffer;
  isSelected: boolean;
  onPress: () => void;
}

function OfferCard({ offer, isSelected, onPress }: OfferCardProps) {
  return (
    <Card
      layout="row"
      role="radio"
      aria-label={`${offer.title}, ${offer.priceText}`}
      aria-checked={isSelected}
      borderColor={isSelected ? colors.warning : colors.border}
      onPress={onPress}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? colors.warning : colors.textMuted}
      />
      <Column isFlexible>
        <Text variant="subheading">{offer.title}</Text>
        <Text color={colors.textMuted}>{offer.priceText}</Text>
      </Column>
    </Card>
  );
}
