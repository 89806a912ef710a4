import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoSaveField, Button, Notice, Sheet, Text, TextField } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { RecordHistory } from '../../components/sync/RecordHistory';
import { buildGradeChanges, parseGradeInput } from '../../domain/grading/gradeChanges';
import type { GradeTable } from '../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../domain/records';
import { buildUpdate } from '../../domain/records/changes';
import { formatStudentName } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useSave } from '../../hooks/useSave';
import { useCellDescription } from './useCellDescription';

interface GradeDetailsSheetProps {
  table: GradeTable;
  student: Student;
  assessment: Assessment;
  onClose: () => void;
}

/** Edits one grade and its comment, and shows its earlier values. */
export function GradeDetailsSheet({
  table,
  student,
  assessment,
  onClose,
}: GradeDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const { formatDate } = useFormat();
  const { formatDecimal, formatInputHint } = useGradeFormat();
  const save = useSave();
  const { schoolClass } = table;
  const scale = schoolClass.gradeScale;
  const describeCell = useCellDescription(scale);
  const [draft, setDraft] = useState<string | null>(null);
  const [refusedDraft, setRefusedDraft] = useState<string>();

  const cell = table.getCell(student, assessment);
  const { grade } = cell;
  const { text, pointsText } = describeCell(cell);
  const storedText = assessment.maxPoints || cell.status !== 'graded' ? pointsText : text;
  const input = draft ? parseGradeInput(draft, assessment, scale) : null;
  const isDraftRefused = draft === refusedDraft;

  const saveDraft = async (): Promise<boolean> => {
    if (draft === null) return true;
    if (draft !== '' && !input) {
      setRefusedDraft(draft);
      return false;
    }
    const target = { schoolClass, assessmentId: assessment.id, studentId: student.id, grade };
    const isSaved = await save((context) => buildGradeChanges(target, input, context), {
      undoMessage: t(input ? 'details.saved' : 'details.cleared'),
    });
    if (isSaved) setDraft((currentDraft) => (currentDraft === draft ? null : currentDraft));
    return isSaved;
  };

  const saveAndClose = async (): Promise<void> => {
    if (await saveDraft()) onClose();
  };

  return (
    <Sheet
      title={formatStudentName(student)}
      subtitle={`${assessment.title} · ${formatDate(assessment.date)}`}
      dirty={isDraftRefused}
      onClose={isDraftRefused ? onClose : () => void saveAndClose()}
      footer={<Button label={t('common:done')} onPress={saveAndClose} />}
    >
      {cell.status === 'otherScale' && (
        <Notice
          tone="warning"
          message={t('details.otherScale', {
            value: formatDecimal(cell.grade.value),
            scale: t(`scales.${cell.grade.scale ?? scale}`),
          })}
        />
      )}
      <TextField
        label={t(assessment.maxPoints ? 'points' : 'grade')}
        hint={formatInputHint(assessment, scale)}
        error={isDraftRefused ? t('outsideScale') : undefined}
        // The decimal pad lacks the + and - of a tendency.
        keyboardType={
          scale === '1-6' && !assessment.maxPoints ? 'numbers-and-punctuation' : 'decimal-pad'
        }
        selectTextOnFocus
        value={draft ?? storedText}
        onChangeText={(newText) => setDraft(newText.trimStart())}
        onBlur={() => void saveDraft()}
      />
      {grade ? (
        <AutoSaveField
          key={grade.id}
          label={t('details.comment')}
          multiline
          value={grade.comment}
          onSave={(comment) => save(() => [buildUpdate('grades', grade, { comment })])}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('details.commentNeedsGrade')}
        </Text>
      )}
      <ConflictEntries table="grades" record={grade} />
      {grade && <RecordHistory table="grades" record={grade} />}
    </Sheet>
  );
}
