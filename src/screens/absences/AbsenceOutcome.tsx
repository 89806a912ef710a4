import type { ReactElement } from 'react';

import { Notice, Text } from '../../components';
import {
  countAbsences,
  countMissedDays,
  countMissedLessons,
  listAbsenceEntries,
  type AbsencePlan,
  type GetTeachingDay,
} from '../../domain/absences';
import { useFormat } from '../../hooks/useFormat';
import { formatMissedTime, formatPeriods } from '../../i18n/absenceFormat';
import { useTranslation } from '../../i18n/useTranslation';

interface AbsenceOutcomeProps {
  /** Undefined while a field is invalid. */
  plan: AbsencePlan | undefined;
  isSubmitted: boolean;
  getTeachingDay: GetTeachingDay;
  onReplace: () => unknown;
}

const MAX_LISTED_OVERLAPS = 3;

/** Says what the entry will count as or, once it was submitted, why it was refused. */
export function AbsenceOutcome({
  plan,
  isSubmitted,
  getTeachingDay,
  onReplace,
}: AbsenceOutcomeProps): ReactElement | null {
  const { t } = useTranslation('absences');
  const { formatDate } = useFormat();

  if (!plan || plan.error) {
    const message = t(plan?.error ? `errors.${plan.error}` : 'form.invalid');
    return isSubmitted ? <Notice tone="error" message={message} /> : null;
  }

  if (isSubmitted && plan.overlaps.length > 0) {
    const lines = listAbsenceEntries(plan.overlaps).map(
      ({ date, periods }) =>
        `${formatDate(date, 'weekdayDayMonth')} · ${formatPeriods(t, periods)}`,
    );
    const ellipsis = lines.length > MAX_LISTED_OVERLAPS ? ' …' : '';
    return (
      <Notice
        tone="error"
        title={t('form.overlapTitle')}
        message={lines.slice(0, MAX_LISTED_OVERLAPS).join('\n') + ellipsis}
        action={{ label: t('form.replace'), onPress: onReplace }}
      />
    );
  }

  const totals = countAbsences(plan.entries, getTeachingDay);
  const amount =
    totals.lateCount > 0
      ? t('minutesLate', { count: totals.lateMinutes })
      : formatMissedTime(t, countMissedLessons(totals), countMissedDays(totals));
  const isSchoolEvent = plan.entries.some((entry) => entry.schoolEvent);
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {isSchoolEvent ? t('form.countsAsSchoolEvent') : t('form.countsAs', { amount })}
    </Text>
  );
}
