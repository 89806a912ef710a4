import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { sizes } from '../../../config/tokens';
import type { Average } from '../../../domain/grading/averages';
import type { ReportFormat } from '../documents/reportFormat';
import type { ShowAverage } from '../useAverageSheet';

interface AverageButtonProps {
  format: ReportFormat;
  name: string;
  label: string;
  average: Average;
  isOverall: boolean;
  showAverage: ShowAverage;
}

export function AverageButton({
  format,
  name,
  label,
  average,
  isOverall,
  showAverage,
}: AverageButtonProps): ReactElement {
  const text = format.formatAverage(average.value);
  return (
    <Touchable
      aria-label={format.t('conference.averageOf', { label, name, average: text })}
      onPress={() => showAverage(`${label} · ${name}`, average)}
      style={styles.button}
    >
      <Text variant={isOverall ? 'bodyStrong' : 'caption'} color="primary" align="center">
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
