import type { LocalDate } from '../../domain/records';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Asks whether the lessons of the sorted past `dates` may change. Without dates, resolves with true. */
export function useConfirmPastChange(): (dates: readonly LocalDate[]) => Promise<boolean> {
  const { t } = useTranslation('timetable');
  const { formatDate } = useFormat();
  const { confirm } = useFeedback();

  return async (dates) => {
    const [firstDate] = dates;
    if (!firstDate) return true;
    return confirm({
      icon: 'time-outline',
      title: t('year.pastTitle'),
      message: t('year.pastMessage', {
        count: dates.length,
        from: formatDate(firstDate),
        to: formatDate(dates.at(-1) ?? firstDate),
      }),
      confirmLabel: t('year.pastConfirm'),
    });
  };
}
