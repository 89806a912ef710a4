import { useEffect, useState, type ReactElement } from 'react';

import { EmptyState, RowGroup, Screen, Skeleton, SwitchRow } from '../../components';
import { StudentSearchButton } from '../../components/StudentSearchButton';
import { EVALUATION_TOPICS, FIGURES_SCOPE, type RangeSelection } from '../../domain/evaluation';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../i18n/useTranslation';
import { AbsenceSections } from './AbsenceSections';
import { buildEvaluationDocument } from './documents/evaluationDocuments';
import { EvaluationHero } from './EvaluationHero';
import { ExportButtons } from './ExportButtons';
import { GradeSections } from './GradeSections';
import { NotesSection } from './NotesSection';
import { RangePicker } from './RangePicker';
import { ResultColumns } from './ResultColumns';
import { useEvaluation } from './useEvaluation';

interface ParentsMeetingProps {
  classId: string;
  studentId: string;
}

export function ParentsMeetingScreen({ classId, studentId }: ParentsMeetingProps): ReactElement {
  const { t } = useTranslation('evaluation');
  const { dismissAll } = useFeedback();

  // A snackbar of the previous screen may name a classmate.
  useEffect(() => dismissAll(), [dismissAll]);

  return (
    <Screen title={t('meeting.title')} action={<StudentSearchButton />}>
      {/* The key hides the notes again for the next student. */}
      <StudentProgress key={studentId} classId={classId} studentId={studentId} />
    </Screen>
  );
}

function StudentProgress({ classId, studentId }: ParentsMeetingProps): ReactElement {
  const { t } = useTranslation('evaluation');
  const [selection, setSelection] = useState<RangeSelection>({ preset: 'schoolYear' });
  const [showsNotes, setShowsNotes] = useState(false);
  const result = useEvaluation(classId, studentId, selection);
  if (!result) return <Skeleton />;

  const { evaluation, year } = result;
  if (!evaluation.student) {
    return (
      <EmptyState
        icon="person-outline"
        title={t('meeting.missing')}
        hint={t('meeting.missingHint')}
      />
    );
  }

  const scope = showsNotes ? EVALUATION_TOPICS : FIGURES_SCOPE;
  return (
    <>
      <EvaluationHero evaluation={evaluation} scope={scope} />
      <RangePicker
        year={year}
        selection={selection}
        range={evaluation.range}
        onChange={setSelection}
      />
      <ResultColumns>
        <GradeSections evaluation={evaluation} />
        <>
          <AbsenceSections evaluation={evaluation} />
          <RowGroup>
            <SwitchRow
              title={t('meeting.showNotes')}
              subtitle={t('meeting.showNotesHint')}
              value={showsNotes}
              onChange={setShowsNotes}
            />
          </RowGroup>
          {showsNotes && <NotesSection evaluation={evaluation} />}
          <ExportButtons
            buildDocument={(format) => buildEvaluationDocument(format, evaluation, scope)}
          />
        </>
      </ResultColumns>
    </>
  );
}
