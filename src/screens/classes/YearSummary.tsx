import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero, Text } from '../../components';
import { countCurrentStudents } from '../../domain/students';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export function YearSummary(): ReactElement | null {
  const { t } = useTranslation('classes');
  const today = useToday();
  const classes = useRecordsOfClasses(useActiveClasses(), ['students']);
  if (!classes?.length) return null;

  const years = new Set(classes.map(({ schoolClass }) => schoolClass.schoolYear));
  const students = classes.flatMap((records) => records.students);
  return (
    <Hero
      figures={[
        { label: t('summary.classes', { count: classes.length }), value: classes.length },
        { label: t('tabs.students'), value: countCurrentStudents(students, today) },
      ]}
    >
      <Text variant="subheading" color="onHero">
        {t('summary.year', { year: [...years].sort().join(', ') })}
      </Text>
    </Hero>
  );
}
