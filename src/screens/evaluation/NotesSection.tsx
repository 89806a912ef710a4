import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Notice, PagedRows, Section, Text } from '../../components';
import { spacing } from '../../config/tokens';
import type { Evaluation, EvaluationNote } from '../../domain/evaluation';
import { joinDetails } from '../../i18n/format';
import { formatNoteSubject } from './documents/figures';
import { useReportFormat } from './useReportFormat';

export function NotesSection({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const { t, formatDate } = useReportFormat();

  const renderNote = (note: EvaluationNote): ReactElement => {
    const date = note.date ? formatDate(note.date) : t('standingNote');
    return (
      <Box key={note.id} style={styles.note}>
        <Text variant="label" color="textSecondary">
          {joinDetails(date, formatNoteSubject(note, evaluation))}
        </Text>
        <Text>{note.text}</Text>
      </Box>
    );
  };

  return (
    <Section title={t('sections.notes')}>
      {evaluation.notes.length > 0 ? (
        <PagedRows items={evaluation.notes} renderItem={renderNote} />
      ) : (
        <Notice tone="neutral" message={t('noNotes')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
