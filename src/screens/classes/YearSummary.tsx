import type { ReactElement } from 'react';

import { Hero, Text } from '../../components';
import { countDistinctStudents } from '../../domain/students';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';

export function YearSummary(): ReactElement | null {
  const { t } = useTranslation('classes');
  const today = useToday();
  const classes = useRecordsOfClasses(useActiveClasses(), ['students']);
  if (!classes?.length) return null;

  const years = new Set(classes.map(({ schoolClass }) => schoolClass.schoolYear));
  return (
    <Hero
      figures={[
        { label: t('summary.classes', { count: classes.length }), value: classes.length },
        { label: t('tabs.students'), value: countDistinctStudents(classes, today) },
      ]}
    >
      <Text variant="subheading" color="onHero">
        {t('summary.year', { year: [...years].sort().join(', ') })}
      </Text>
    </Hero>
  );
}
