import type { ReactElement } from 'react';

import { PagedRows, Section } from '../../components';
import type { Evaluation } from '../../domain/evaluation';
import { AbsenceRow } from '../absences/AbsenceRow';
import { AbsenceTotalsCard } from '../absences/AbsenceTotalsCard';
import { useReportFormat } from './useReportFormat';

export function AbsenceSections({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const { t, formatDate } = useReportFormat();
  const { absences, absenceEntries } = evaluation;
  return (
    <>
      <Section title={t('scope.absences')}>
        <AbsenceTotalsCard totals={absences} />
      </Section>
      {absenceEntries.length > 0 && (
        <Section title={t('sections.absenceEntries')}>
          <PagedRows
            items={[...absenceEntries].reverse()}
            renderItem={(entry) => (
              <AbsenceRow key={entry.id} entry={entry} title={formatDate(entry.date, 'long')} />
            )}
          />
        </Section>
      )}
    </>
  );
}
