import { useState, type ReactElement } from 'react';

import {
  Deferred,
  MultiChoiceChips,
  Notice,
  Picker,
  Row,
  RowGroup,
  ScreenBody,
  Skeleton,
  Stack,
} from '../../components';
import { listStudentOptions } from '../../components/fields/recordOptions';
import { NoStudents } from '../../components/NoStudents';
import {
  EVALUATION_TOPICS,
  type Evaluation,
  type EvaluationScope,
  type RangeSelection,
} from '../../domain/evaluation';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AbsenceSections } from './AbsenceSections';
import { AttentionSection } from './AttentionSection';
import { buildEvaluationDocument } from './documents/evaluationDocuments';
import { EvaluationHero } from './EvaluationHero';
import { ExportButtons } from './ExportButtons';
import { GradeSections } from './GradeSections';
import { NotesSection } from './NotesSection';
import { RangePicker } from './RangePicker';
import { ResultColumns } from './ResultColumns';
import { useEvaluation } from './useEvaluation';

interface ResultProps {
  evaluation: Evaluation;
  scope: EvaluationScope;
}

export function EvaluationTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('evaluation');
  const [studentId, setStudentId] = useState<string | null>(null);
  const [selection, setSelection] = useState<RangeSelection>({ preset: 'schoolYear' });
  const [scope, setScope] = useState<EvaluationScope>(EVALUATION_TOPICS);
  const result = useEvaluation(classId, studentId, selection);

  if (!result?.students.length) {
    return <ScreenBody>{result ? <NoStudents classId={classId} /> : <Skeleton />}</ScreenBody>;
  }
  const { evaluation, students, year } = result;

  // A student's export may be handed to parents, so it has notes only if they are chosen anew.
  const selectSubject = (newStudentId: string | null): void => {
    setStudentId(newStudentId);
    setScope(newStudentId ? scope.filter((topic) => topic !== 'notes') : EVALUATION_TOPICS);
  };

  return (
    <ScreenBody>
      <Stack gap="sm">
        <RangePicker
          year={year}
          selection={selection}
          range={evaluation.range}
          onChange={setSelection}
          leadingField={
            <Picker
              label={t('subject')}
              options={[{ value: null, label: t('wholeClass') }, ...listStudentOptions(students)]}
              value={evaluation.student?.id ?? null}
              onChange={selectSubject}
            />
          }
        />
        <MultiChoiceChips
          label={t('scope.label')}
          hideLabel
          options={EVALUATION_TOPICS.map((topic) => ({
            value: topic,
            label: t(`scope.${topic}`),
            icon: scope.includes(topic) ? 'checkmark' : 'add',
          }))}
          value={scope}
          onChange={setScope}
        />
      </Stack>
      {evaluation.range.from <= evaluation.range.to && (
        <EvaluationResult evaluation={evaluation} scope={scope} />
      )}
    </ScreenBody>
  );
}

function EvaluationResult({ evaluation, scope }: ResultProps): ReactElement {
  const { t } = useTranslation('evaluation');
  if (scope.length === 0) return <Notice message={t('emptyScope')} />;
  return (
    <>
      <EvaluationHero evaluation={evaluation} scope={scope} />
      <Deferred>
        <ExportButtons
          buildDocument={(format) => buildEvaluationDocument(format, evaluation, scope)}
        />
        <ViewLinks evaluation={evaluation} />
        {!evaluation.student && <AttentionSection evaluation={evaluation} scope={scope} />}
      </Deferred>
      <ResultColumns>
        {scope.includes('grades') && <GradeSections evaluation={evaluation} />}
        {scope.some((topic) => topic !== 'grades') && (
          <>
            {scope.includes('absences') && <AbsenceSections evaluation={evaluation} />}
            {scope.includes('notes') && <NotesSection evaluation={evaluation} />}
          </>
        )}
      </ResultColumns>
    </>
  );
}

function ViewLinks({ evaluation }: Pick<ResultProps, 'evaluation'>): ReactElement {
  const { t } = useTranslation('evaluation');
  const { navigate } = useAppNavigation();
  const classId = evaluation.schoolClass.id;
  const studentId = evaluation.student?.id;
  return (
    <RowGroup>
      {!studentId && (
        <Row
          icon="list-outline"
          title={t('conference.title')}
          subtitle={t('conference.hint')}
          onPress={() => navigate('ConferenceSheet', { classId })}
        />
      )}
      <Row
        icon="people-outline"
        title={t('meeting.title')}
        subtitle={t('meeting.hint')}
        onPress={() =>
          studentId ? navigate('ParentsMeeting', { classId, studentId }) : navigate('StudentSearch')
        }
      />
    </RowGroup>
  );
}
