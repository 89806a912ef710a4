import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { EmptyState, Pills, Screen, Skeleton } from '../../components';
import { spacing } from '../../config/tokens';
import { getBlockKey, type AgendaEntry } from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import { useClassRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AddExtraLessonButton } from './AddExtraLessonButton';
import { TopicCard } from './TopicCard';
import { useClassAgenda } from './useClassAgenda';

const FILTERS = ['upcoming', 'past'] as const;

const renderEntry: ListRenderItem<AgendaEntry> = ({ item }) => (
  <TopicCard entry={item} heading="date" />
);

/** The run of lessons of one class, from today forwards or backwards. */
export function ClassLessonsScreen({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation(['lessons', 'timetable']);
  const { navigate } = useAppNavigation();
  const schoolClass = useClassRecords(classId, ['slots'])?.schoolClass;
  const allEntries = useClassAgenda(classId);
  const today = useToday();
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>();
  const hasEnded = (allEntries?.at(-1)?.date ?? today) < today;
  const filter = chosenFilter ?? (hasEnded ? 'past' : 'upcoming');
  const entries = useMemo(
    () =>
      filter === 'past'
        ? allEntries?.filter(({ date }) => date < today).reverse()
        : allEntries?.filter(({ date }) => date >= today),
    [allEntries, filter, today],
  );

  return (
    <Screen
      testID="class-lessons-screen"
      title={t('run.title')}
      subtitle={schoolClass && formatClassName(schoolClass)}
      scroll={false}
      padded={false}
      toolbar={
        <Pills
          label={t('run.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`run.${value}`) }))}
          value={filter}
          onChange={setChosenFilter}
        />
      }
    >
      <FlatList
        key={filter}
        data={entries}
        keyExtractor={getBlockKey}
        renderItem={renderEntry}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // On Android, a clipped text input loses focus when the keyboard opens.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          schoolClass?.archived ? null : <AddExtraLessonButton date={today} classId={classId} />
        }
        ListEmptyComponent={
          entries ? (
            <EmptyState
              icon="calendar-clear-outline"
              title={t('run.emptyTitle')}
              hint={t('run.emptyHint')}
              action={{ label: t('timetable:title'), onPress: () => navigate('Timetable') }}
            />
          ) : (
            <Skeleton rowCount={6} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
});
