import { type ReactElement } from 'react';

import { Button, Card, DateField, Notice, Picker, Screen, Section } from '../../components';
import { formatClassName } from '../../domain/classes';
import { buildTimetableImport, listOverlappedClasses } from '../../domain/imports/timetableImport';
import {
  getCourseKey,
  listCourses,
  parseUntisTimetable,
} from '../../domain/imports/untisTimetable';
import type { RecordChange } from '../../domain/records/changes';
import type { EditContext } from '../../domain/records/ids';
import { useDraftState } from '../../hooks/useDraft';
import { usePendingSave } from '../../hooks/usePendingSave';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useConfirmRecount } from '../timetable/useConfirmRecount';
import { CourseCard, SkippedPeriods } from './CourseCard';
import { ChosenFile, FilePrompt } from './FileChooser';
import { useImportFile } from './useImportFile';
import { useTimetableImport } from './useTimetableImport';

export function ImportTimetableScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { navigate } = useAppNavigation();
  const { save, isSaving } = usePendingSave();
  const confirmRecount = useConfirmRecount();
  const file = useImportFile(['timetableFile'], ([sheet]) => parseUntisTimetable(sheet));
  const [chosenCode, setChosenCode] = useDraftState(['timetableTeacher'], '');
  const { rows = [], teacherCodes = [], unreadableRowNumbers = [] } = file.loaded?.content ?? {};
  const teacherCode =
    teacherCodes.length === 1 ? teacherCodes[0] : teacherCodes.find((code) => code === chosenCode);
  const { courses, skippedPeriods } = listCourses(
    rows.filter((row) => row.teacherCode === teacherCode),
  );
  const { timetableImport, assignClass, setFromDate } = useTimetableImport(courses);
  if (!file.loaded || !timetableImport) return <FilePrompt file={file} kind="timetable" />;

  const { assignments, classes, from, year } = timetableImport;
  const overlappedClasses = listOverlappedClasses(timetableImport);
  const buildChanges = (context: EditContext): RecordChange[] =>
    buildTimetableImport(timetableImport, context);
  const importTimetable = async (): Promise<boolean> =>
    (await confirmRecount(timetableImport, buildChanges)) &&
    save(buildChanges, {
      undoMessage: t('timetable.imported'),
      onSaved: () => navigate('Classes'),
    });

  return (
    <Screen
      title={t('timetable.title')}
      subtitle={year.name}
      footer={
        <Button
          label={t('timetable.import', { count: courses.length })}
          disabled={courses.length === 0 || overlappedClasses.length > 0}
          loading={isSaving}
          onPress={importTimetable}
        />
      }
    >
      <ChosenFile file={file} />
      {unreadableRowNumbers[0] !== undefined && (
        <Notice
          tone="warning"
          message={t('timetable.unreadableRows', {
            count: unreadableRowNumbers.length,
            rowNumber: unreadableRowNumbers[0],
          })}
        />
      )}
      <Card>
        <Picker
          label={t('timetable.teacherCode')}
          options={teacherCodes.map((code) => ({ value: code, label: code }))}
          value={teacherCode}
          onChange={setChosenCode}
        />
        <DateField
          label={t('timetable.from')}
          hint={t('timetable.fromHint')}
          value={from}
          min={year.startDate}
          max={year.endDate}
          onChange={setFromDate}
        />
      </Card>
      {overlappedClasses.length > 0 && (
        <Notice
          tone="error"
          message={t('timetable.overlap', {
            names: overlappedClasses.map(formatClassName).join(', '),
          })}
        />
      )}
      {assignments.length > 0 && (
        <Section title={t('timetable.courses')}>
          {assignments.map((assignment) => (
            <CourseCard
              key={getCourseKey(assignment.course)}
              assignment={assignment}
              classes={classes.map(({ schoolClass }) => schoolClass)}
              onChange={(classId) => assignClass(assignment.course, classId)}
            />
          ))}
        </Section>
      )}
      {skippedPeriods.length > 0 && <SkippedPeriods periods={skippedPeriods} />}
    </Screen>
  );
}
