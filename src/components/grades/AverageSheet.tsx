import type { ReactElement } from 'react';

import { listSumTerms, type Average, type GroupAverage } from '../../domain/grading/averages';
import { useFormat } from '../../hooks/useFormat';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Text } from '../Text';

interface AverageSheetProps {
  title: string;
  average: Average;
  onClose: () => void;
}

function SumTermList({ entries }: Pick<GroupAverage, 'entries'>): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormat();
  const { formatDecimal } = useGradeFormat();
  // The list is focusable, so that the keyboard can scroll the sheet.
  return (
    <RowGroup tabIndex={0}>
      {listSumTerms(entries).map(({ assessment, gradeCount, valueSum, product }) => (
        <Row
          key={assessment.id}
          dense
          title={assessment.title}
          subtitle={
            gradeCount > 1
              ? t('average.gradeSum', { count: gradeCount })
              : formatDate(assessment.date)
          }
          value={`${formatDecimal(valueSum)} × ${formatDecimal(assessment.weight)} = ${formatDecimal(product)}`}
        />
      ))}
    </RowGroup>
  );
}

/** Shows the calculation of `average`, from exact sums, so that it can be checked by hand. */
export function AverageSheet({ title, average, onClose }: AverageSheetProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatAverage, formatDecimal, formatTypes } = useGradeFormat();
  const { method, groups, value } = average;

  const formatQuotient = ({ weightedSum, weightSum }: GroupAverage): string =>
    `${formatDecimal(weightedSum)} ÷ ${formatDecimal(weightSum)}`;
  const formatEquation = (group: GroupAverage): string =>
    `${formatQuotient(group)} = ${formatAverage(group.value)}`;

  const countedGroups = groups.filter((group) => group.value !== null);
  const shares = countedGroups.map(({ share }) => formatDecimal(share));
  const terms = countedGroups.map((group, index) => `${formatQuotient(group)} × ${shares[index]}`);
  const equation =
    method === 'groups'
      ? `(${terms.join(' + ')}) ÷ (${shares.join(' + ')}) = ${formatAverage(value)}`
      : countedGroups.map(formatEquation).join();

  return (
    <Sheet title={title} subtitle={t(`method.${method}`)} onClose={onClose}>
      {value === null ? (
        <Notice tone="neutral" message={t('average.empty')} />
      ) : (
        <Notice
          icon="calculator-outline"
          title={equation}
          message={t(method === 'groups' ? 'average.roundingHint' : 'average.formula')}
        />
      )}
      {method === 'weighted' &&
        countedGroups.map(({ entries }, index) => <SumTermList key={index} entries={entries} />)}
      {method === 'groups' &&
        groups.map((group, index) => (
          <Section
            key={index}
            title={t('average.groupTitle', {
              types: formatTypes(group.types),
              share: formatDecimal(group.share),
            })}
          >
            {group.value !== null && <SumTermList entries={group.entries} />}
            <Text variant="caption" color="textSecondary" align="right">
              {group.value === null ? t('average.emptyGroup') : formatEquation(group)}
            </Text>
          </Section>
        ))}
    </Sheet>
  );
}
