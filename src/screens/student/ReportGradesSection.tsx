import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { AverageSheet } from '../../components/grades/AverageSheet';
import { ReportGradeControl } from '../../components/grades/ReportGradeControl';
import { getTerm, TERMS, type Term } from '../../domain/calendar';
import { computeAverage, type Average } from '../../domain/grading/averages';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { StudentProgress } from './useStudentProgress';

/** Each half-year's computed average, beside the report grade that the teacher sets. */
export function ReportGradesSection({ progress }: { progress: StudentProgress }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatAverage } = useGradeFormat();
  const [explainedTerm, setExplainedTerm] = useState<Term | null>(null);
  const { student, table, entries, year } = progress;

  const computeTermAverage = (term: Term): Average => {
    const termEntries = entries.filter(({ assessment }) => getTerm(year, assessment.date) === term);
    return computeAverage(termEntries, table.schoolClass);
  };

  return (
    <Section title={t('reportGrade.title')}>
      <RowGroup>
        {TERMS.map((term) => (
          <Row
            key={term}
            title={t(`reportGrade.term${term}`)}
            subtitle={t('reportGrade.average', {
              average: formatAverage(computeTermAverage(term).value),
            })}
            accessory={
              <ReportGradeControl classId={student.classId} student={student} term={term} />
            }
            onPress={() => setExplainedTerm(term)}
          />
        ))}
      </RowGroup>
      {explainedTerm && (
        <AverageSheet
          title={t(`reportGrade.term${explainedTerm}`)}
          average={computeTermAverage(explainedTerm)}
          onClose={() => setExplainedTerm(null)}
        />
      )}
    </Section>
  );
}
