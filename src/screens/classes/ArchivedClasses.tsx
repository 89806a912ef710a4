import { useState, type ReactElement } from 'react';

import { Icon, Notice, Row, RowGroup, Section } from '../../components';
import { formatClassName, listYearsDueForErasure } from '../../domain/classes';
import { groupBy } from '../../domain/groupBy';
import { compareText } from '../../domain/text';
import { useAccountRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface ArchivedClassesProps {
  selectedClassId?: string;
  onOpen: (classId: string) => void;
}

/** Lists archived classes by year. It shows no student counts, which would load every class. */
export function ArchivedClasses({
  selectedClassId,
  onOpen,
}: ArchivedClassesProps): ReactElement | null {
  const { t } = useTranslation('classes');
  const { navigate } = useAppNavigation();
  const today = useToday();
  const classes = useAccountRecords('classes')?.filter(({ archived }) => archived) ?? [];
  const [expandedYear, setExpandedYear] = useState(
    classes.find(({ id }) => id === selectedClassId)?.schoolYear,
  );
  if (classes.length === 0) return null;

  const dueYears = listYearsDueForErasure(classes, today);
  const years = [...groupBy(classes, ({ schoolYear }) => schoolYear)].sort(([a], [b]) =>
    compareText(b, a),
  );
  return (
    <Section title={t('archive.title')}>
      {dueYears.length > 0 && (
        <Notice
          tone="warning"
          title={t('archive.dueTitle')}
          message={t('archive.dueMessage', { years: dueYears.join(', ') })}
          action={{ label: t('archive.review'), onPress: () => navigate('RecentlyDeleted') }}
        />
      )}
      {years.map(([year, yearClasses]) => (
        <RowGroup key={year}>
          <Row
            icon="archive-outline"
            tone="neutral"
            title={year}
            subtitle={t('classCount', { count: yearClasses.length })}
            aria-expanded={year === expandedYear}
            trailing={
              <Icon name={year === expandedYear ? 'chevron-up' : 'chevron-down'} size={18} />
            }
            onPress={() => setExpandedYear(year === expandedYear ? undefined : year)}
          />
          {year === expandedYear &&
            yearClasses.map((schoolClass) => (
              <Row
                key={schoolClass.id}
                dense
                title={formatClassName(schoolClass)}
                selected={schoolClass.id === selectedClassId}
                onPress={() => onOpen(schoolClass.id)}
              />
            ))}
        </RowGroup>
      ))}
    </Section>
  );
}
