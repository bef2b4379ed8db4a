import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '../stack';
import { Text } from '../text';

const MIN_READOUT_WIDTH = 150;

interface ChartReadoutProps {
  value: string;
  caption: string;
  trailing?: ReactNode;
}

/** The selected value above a chart. Its width does not follow its text, so scrubbing moves nothing. */
export function ChartReadout({ value, caption, trailing }: ChartReadoutProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row isWrapping>
      <Column style={[styles.readout, { flexBasis: MIN_READOUT_WIDTH * fontScale }]}>
        <Text variant="heading" numberOfLines={1}>
          {value}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
      {Boolean(trailing) && <Column style={styles.trailing}>{trailing}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The readout takes the spare width of a shared line; wrapped content fills its own line.
  readout: { flexGrow: 1000 },
  trailing: { flexGrow: 1 },
});
