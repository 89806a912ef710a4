import { useMemo, useState, type ReactElement } from 'react';

import {
  EmptyState,
  IconButton,
  PagedRows,
  Row,
  Screen,
  SearchField,
  Skeleton,
} from '../../components';
import { formatClassName } from '../../domain/classes';
import type { Student } from '../../domain/records';
import { createSearchMatcher } from '../../domain/search';
import { compareStudents, formatStudentName } from '../../domain/students';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface Candidate {
  student: Student;
  name: string;
  className: string;
}

function useCandidates(): Candidate[] | undefined {
  const classes = useRecordsOfClasses(useActiveClasses(), ['students']);
  return useMemo(
    () =>
      classes
        ?.flatMap(({ schoolClass, students }) => {
          const className = formatClassName(schoolClass);
          return students.map((student) => ({
            student,
            name: formatStudentName(student),
            className,
          }));
        })
        .sort((left, right) => compareStudents(left.student, right.student)),
    [classes],
  );
}

export function StudentSearchScreen(): ReactElement {
  const { t } = useTranslation('evaluation');
  const navigation = useAppNavigation();
  const candidates = useCandidates();
  const [query, setQuery] = useState('');

  const hasQuery = query.trim() !== '';
  const matchesQuery = createSearchMatcher(query);
  const matches = hasQuery
    ? candidates?.filter(({ name, className }) => matchesQuery(`${name} ${className}`))
    : [];

  // Closes the search and any earlier meeting, so that Back shows no other student.
  const openMeeting = ({ student }: Candidate): void =>
    navigation.popTo('ParentsMeeting', { classId: student.classId, studentId: student.id });

  const openOnlyMatch = (): void => {
    const [match, ...otherMatches] = matches ?? [];
    if (match && otherMatches.length === 0) openMeeting(match);
  };

  const renderMatch = (match: Candidate): ReactElement => {
    const { id: studentId, classId } = match.student;
    return (
      <Row
        key={studentId}
        avatarName={match.name}
        title={match.name}
        subtitle={match.className}
        onPress={() => openMeeting(match)}
        accessory={
          <IconButton
            icon="person-outline"
            label={t('search.openProfile', { name: match.name })}
            onPress={() => navigation.replace('Student', { classId, studentId })}
          />
        }
      />
    );
  };

  return (
    <Screen title={t('search.title')}>
      <SearchField
        label={t('search.field')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={openOnlyMatch}
        autoFocus
      />
      {!matches && <Skeleton />}
      {matches?.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t(hasQuery ? 'search.noMatchTitle' : 'search.idleTitle')}
          hint={t(hasQuery ? 'search.noMatchHint' : 'search.idleHint')}
        />
      )}
      {matches && matches.length > 0 && (
        <PagedRows key={query} items={matches} renderItem={renderMatch} />
      )}
    </Screen>
  );
}
