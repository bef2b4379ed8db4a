import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ServicesContext } from '@/services/services-context';
import { paperTheme } from '@/theme/paper-theme';
import { colors, radii, spacing } from '@/theme/tokens';

import type { DevServices } from '../dev-services';
import type { FakePush } from '../fakes/push';
import { ChoiceSection } from './choice-section';
import { ClockSection } from './clock-section';
import { createDevApi } from './dev-api';
import { PriceSection } from './price-section';
import { PushSection } from './push-section';
import { ServerSection } from './server-section';

const BILLING_OUTCOMES = ['granted', 'cancelled', 'failed'] as const;

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

interface DevPanelProps {
  services: DevServices;
  /** Absent on a phone, which shows real notifications. */
  fakePush: FakePush | undefined;
}

function PanelContent({ services, fakePush, onClose }: DevPanelProps & { onClose: () => void }) {
  const devApi = createDevApi(services.apiUrl);

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={styles.sheet}
      contentContainerStyle={styles.content}
    >
      <Row isSpaceBetween>
        <Text variant="title">Dev panel</Text>
        <Button label="Close" tone="neutral" size="small" onPress={onClose} />
      </Row>
      <ServerSection devApi={devApi} />
      <PriceSection devApi={devApi} />
      <ClockSection clock={services.clock} devApi={devApi} />
      <ChoiceSection
        title="Purchase outcome"
        values={BILLING_OUTCOMES}
        initialValue={services.billing.outcome}
        onChange={(outcome) => Object.assign(services.billing, { outcome })}
      />
      {fakePush && <PushSection push={fakePush} onClose={onClose} />}
    </ScrollView>
  );
}

/** A handle on the screen's right edge that opens the controls of the stand-ins. */
export function DevPanel({ services, fakePush }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  // The dev server keeps a moved clock across a reload of the app, so the app follows it.
  useEffect(() => {
    createDevApi(services.apiUrl)
      .getState()
      .then(
        (state) => services.clock.setNow(addSeconds(new Date(), state.clockOffsetSeconds)),
        () => undefined,
      );
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider theme={paperTheme}>
          <Touchable
            aria-label="Dev panel"
            hitSlop={spacing.sm}
            onPress={() => setIsOpen(true)}
            style={styles.handle}
          >
            <Icon icon={Wrench} size={12} color={colors.textOnAccent} />
          </Touchable>
          <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
            <PanelContent services={services} fakePush={fakePush} onClose={closePanel} />
          </Modal>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    minWidth: spacing.lg,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.warning,
  },
  sheet: { backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 64 },
});
