import type { ReactElement } from 'react';

import { Card, PagedRows, Row, RowGroup, Section, Text } from '../../components';
import { DistributionChart } from '../../components/grades/DistributionChart';
import { TrendChart } from '../../components/grades/TrendChart';
import type { Evaluation } from '../../domain/evaluation';
import { getCellText } from '../../domain/reports/document';
import { joinDetails } from '../../i18n/format';
import {
  listAverageLines,
  listGradeLines,
  listReportGradeLines,
  type GradeLine,
} from './documents/figures';
import { useAverageSheet } from './useAverageSheet';
import { useReportFormat } from './useReportFormat';

export function GradeSections({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const format = useReportFormat();
  const { t, tGrades } = format;
  const { showAverage, averageSheet } = useAverageSheet();
  const { entries, schoolClass, student } = evaluation;
  const scale = schoolClass.gradeScale;
  const gradeLines = student ? listGradeLines(format, evaluation).reverse() : [];

  const renderGrade = ({ assessment, result }: GradeLine): ReactElement => (
    <Row
      key={assessment.id}
      title={assessment.title}
      subtitle={joinDetails(
        format.formatDate(assessment.date),
        tGrades(`types.${assessment.type}`),
        tGrades('assessment.weightValue', { weight: format.formatDecimal(assessment.weight) }),
      )}
      trailing={<Text variant="bodyStrong">{getCellText(result)}</Text>}
    />
  );

  return (
    <>
      <Section title={t('sections.averages')} testID="evaluation-averages">
        <RowGroup>
          {listAverageLines(format, evaluation).map(({ label, average, gradeCount }) => (
            <Row
              key={label}
              dense={average !== evaluation.average}
              title={label}
              subtitle={
                average === evaluation.average
                  ? format.formatMethod(schoolClass)
                  : t('gradeCount', { count: gradeCount })
              }
              trailing={
                <Text variant="bodyStrong" color="primary">
                  {format.formatAverage(average.value)}
                </Text>
              }
              onPress={() => showAverage(label, average)}
            />
          ))}
          {listReportGradeLines(format, evaluation).map(({ label, value }) => (
            <Row
              key={label}
              dense
              title={label}
              trailing={<Text variant="bodyStrong">{value.text}</Text>}
            />
          ))}
        </RowGroup>
        {averageSheet}
      </Section>
      {entries.length > 0 && (
        <>
          <Section title={t('sections.trend')}>
            <Card>
              <TrendChart entries={entries} scale={scale} />
            </Card>
          </Section>
          <Section title={t('sections.distribution')}>
            <Card>
              <DistributionChart entries={entries} scale={scale} />
            </Card>
          </Section>
        </>
      )}
      {gradeLines.length > 0 && (
        <Section title={t('sections.grades')}>
          <PagedRows items={gradeLines} renderItem={renderGrade} />
        </Section>
      )}
    </>
  );
}
