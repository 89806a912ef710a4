import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, RowGroup, Section } from '../../components';
import { AverageSheet } from '../../components/grades/AverageSheet';
import { TrendChart } from '../../components/grades/TrendChart';
import { formatStudentName } from '../../domain/students';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import type { StudentProgress } from './useStudentProgress';

export function TrendSection({ progress }: { progress: StudentProgress }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatMethod } = useGradeFormat();
  const [isSumOpen, setIsSumOpen] = useState(false);
  const { student, table, entries, average } = progress;
  return (
    <Section title={t('trend.title')}>
      <Card>
        <TrendChart entries={entries} scale={table.schoolClass.gradeScale} />
      </Card>
      <RowGroup>
        <Row
          icon="calculator-outline"
          title={t('average.showSum')}
          subtitle={formatMethod(table.schoolClass)}
          onPress={() => setIsSumOpen(true)}
        />
      </RowGroup>
      {isSumOpen && (
        <AverageSheet
          title={formatStudentName(student)}
          average={average}
          onClose={() => setIsSumOpen(false)}
        />
      )}
    </Section>
  );
}
