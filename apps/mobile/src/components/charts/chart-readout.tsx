import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../stack';
import { Text } from '../text';

interface ChartReadoutProps {
  value: string;
  caption: string;
  trailing?: ReactNode;
}

/** The selected value above a chart. Its width does not follow its text, so scrubbing moves nothing. */
export function ChartReadout({ value, caption, trailing }: ChartReadoutProps) {
  return (
    <Row isWrapping>
      <Column style={styles.readout}>
        <Text variant="heading" numberOfLines={1}>
          {value}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, flexBasis: 150 },
});
