import { Fragment, useState, type ReactElement } from 'react';

import { Button, Section } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import type { Note } from '../../domain/records';
import { hasLosingValues } from '../../domain/records/conflicts';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';
import { useRecentItems } from './useRecentItems';
import type { StudentProgress } from './useStudentProgress';

interface NotesSectionProps extends Pick<StudentProgress, 'student' | 'notes'> {
  onEditStudent?: () => void;
}

const RECENT_NOTE_COUNT = 3;

export function NotesSection({ student, notes, onEditStudent }: NotesSectionProps): ReactElement {
  const { t } = useTranslation('students');
  const { formatDate } = useFormat();
  const { visibleItems, showAllAction } = useRecentItems(notes, RECENT_NOTE_COUNT, hasLosingValues);
  const [sheet, setSheet] = useState<{ note?: Note } | null>(null);

  return (
    <Section title={t('notes.title')} action={showAllAction}>
      {student.notes !== '' && (
        <NoteCard
          caption={t('notes.general')}
          text={student.notes}
          tone="warning"
          onPress={onEditStudent}
        />
      )}
      {visibleItems.map((note) => (
        <Fragment key={note.id}>
          <NoteCard
            caption={formatDate(note.date)}
            text={note.text}
            onPress={() => setSheet({ note })}
          />
          {hasLosingValues(note) && <ConflictEntries table="notes" record={note} />}
        </Fragment>
      ))}
      <Button variant="add" label={t('notes.add')} onPress={() => setSheet({})} />
      {sheet && <NoteSheet student={student} note={sheet.note} onClose={() => setSheet(null)} />}
    </Section>
  );
}
