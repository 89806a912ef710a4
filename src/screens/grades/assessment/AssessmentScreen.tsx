import { useState, type ReactElement } from 'react';

import {
  AutoSaveField,
  Button,
  Card,
  EmptyState,
  Hero,
  IconButton,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../../components';
import { DistributionChart } from '../../../components/grades/DistributionChart';
import { ConflictEntries } from '../../../components/sync/ConflictEntries';
import { formatClassName } from '../../../domain/classes';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import { isFailing } from '../../../domain/grading/scales';
import type { Assessment } from '../../../domain/records';
import { buildUpdate } from '../../../domain/records/changes';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormat } from '../../../hooks/useFormat';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useGradeTable } from '../../../hooks/useGradeTable';
import { useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';
import type { GradeParamList } from '../../../navigation/routes/gradeRoutes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AssessmentResults } from './AssessmentResults';
import { AssessmentSheet } from './AssessmentSheet';
import { GradingKeySection } from './GradingKeySection';

interface AssessmentDetailsProps {
  table: GradeTable;
  assessment: Assessment;
}

function AssessmentHero({ table, assessment }: AssessmentDetailsProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormat();
  const { formatAverage, formatDecimal } = useGradeFormat();
  const entries = table.getAssessmentEntries(assessment);
  const failingEntries = entries.filter(({ value }) =>
    isFailing(value, table.schoolClass.gradeScale),
  );
  const details = [
    t(`types.${assessment.type}`),
    formatDate(assessment.date),
    t('assessment.weightValue', { weight: formatDecimal(assessment.weight) }),
  ];
  return (
    <Hero
      stripFigures={[
        {
          label: t('table.mean'),
          value: formatAverage(table.getMean(assessment)),
          testID: 'assessment-mean',
        },
        { label: t('assessment.graded'), value: entries.length },
        { label: t('assessment.failing'), value: failingEntries.length },
      ]}
    >
      <Text headingLevel={2} variant="heading" color="onHero">
        {assessment.title}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {details.join(' · ')}
      </Text>
    </Hero>
  );
}

function AssessmentDetails({ table, assessment }: AssessmentDetailsProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const save = useSave();
  const deleteRecord = useDeleteRecord();
  const [isEditing, setIsEditing] = useState(false);
  const scale = table.schoolClass.gradeScale;

  const deleteAssessment = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('assessment.deleteTitle', { title: assessment.title }),
      message: t('assessment.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord(
      { table: 'assessments', record: assessment },
      { undoMessage: t('assessment.deleted'), onSaved: navigation.goBack },
    );
  };

  return (
    <Screen
      title={t('assessment.screenTitle')}
      subtitle={formatClassName(table.schoolClass)}
      action={
        <IconButton
          icon="create-outline"
          label={t('assessment.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <AssessmentHero table={table} assessment={assessment} />
      <Section title={t('distribution.title')}>
        <Card>
          <DistributionChart entries={table.getAssessmentEntries(assessment)} scale={scale} />
        </Card>
      </Section>
      <Card>
        <AutoSaveField
          key={assessment.id}
          label={t('assessment.note')}
          multiline
          value={assessment.note}
          onSave={(note) => save(() => [buildUpdate('assessments', assessment, { note })])}
        />
      </Card>
      <ConflictEntries table="assessments" record={assessment} />
      <GradingKeySection assessment={assessment} scale={scale} />
      <AssessmentResults table={table} assessment={assessment} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('assessment.delete')}
        onPress={deleteAssessment}
      />
      {isEditing && (
        <AssessmentSheet
          table={table}
          assessment={assessment}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

export function AssessmentScreen({
  classId,
  assessmentId,
}: GradeParamList['Assessment']): ReactElement {
  const { t } = useTranslation('grades');
  const table = useGradeTable(classId);
  const assessment = table?.assessments.find(({ id }) => id === assessmentId);
  if (table && assessment) return <AssessmentDetails table={table} assessment={assessment} />;
  return (
    <Screen title={t('assessment.screenTitle')}>
      {table ? (
        <EmptyState
          icon="trash-outline"
          title={t('assessment.missing')}
          hint={t('assessment.missingHint')}
        />
      ) : (
        <Skeleton rowCount={6} />
      )}
    </Screen>
  );
}
