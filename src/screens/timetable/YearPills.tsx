import type { ReactElement } from 'react';

import { Pills } from '../../components';
import { listYearsOfClasses } from '../../domain/calendar';
import { useActiveClasses } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';

interface YearPillsProps {
  value: string | undefined;
  onChange: (yearName: string) => void;
}

/** Offers the school years of the active classes. Renders nothing if they share one. */
export function YearPills(props: YearPillsProps): ReactElement | null {
  const { t } = useTranslation('timetable');
  const years = listYearsOfClasses(useActiveClasses() ?? [], []);
  if (years.length < 2) return null;
  const options = years.map(({ name }) => ({ value: name, label: name }));
  return <Pills {...props} label={t('year.title')} options={options} padded={false} />;
}
