import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Section, Stack, Text } from '../../../components';
import { computeMinPoints, getGradingKey } from '../../../domain/grading/gradingKeys';
import type { Assessment, GradeScale } from '../../../domain/records';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { GradingKeySheet } from './GradingKeySheet';

interface GradingKeySectionProps {
  assessment: Assessment;
  scale: GradeScale;
}

/** Renders nothing for an assessment without points, or on the percent scale, which needs no key. */
export function GradingKeySection({
  assessment,
  scale,
}: GradingKeySectionProps): ReactElement | null {
  const { t } = useTranslation('grades');
  const { formatDecimal } = useGradeFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { maxPoints } = assessment;
  const gradingKey = getGradingKey(assessment, scale);
  if (!maxPoints || gradingKey.thresholds.length === 0) return null;

  return (
    <Section
      title={t('key.title')}
      action={{ label: t('key.edit'), onPress: () => setIsEditing(true) }}
    >
      <Card>
        <Stack direction="row" gap="sm" wrap>
          {gradingKey.thresholds.map(({ value, minPercent }) => (
            <Stack key={value} direction="row" accessible style={styles.threshold}>
              <Text variant="bodyStrong" align="right" style={styles.grade}>
                {value}
              </Text>
              <Text variant="caption" color="textSecondary" style={styles.minimum}>
                {t('key.from', {
                  percent: formatDecimal(minPercent),
                  points: formatDecimal(computeMinPoints(minPercent, maxPoints)),
                })}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
      {isEditing && (
        <GradingKeySheet
          assessment={assessment}
          gradingKey={gradingKey}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  threshold: { width: 236 },
  grade: { minWidth: 24 },
  minimum: { flex: 1 },
});
