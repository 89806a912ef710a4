import { useMemo, type ReactElement } from 'react';

import { Deferred, Stack } from '../../components';
import { findUpcomingEntry, type AgendaSources } from '../../domain/calendar';
import { toLocalTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useClockValue } from '../../hooks/useClockValue';
import { useToday } from '../../hooks/useToday';
import { UnexcusedAbsencesCard } from '../absences/UnexcusedAbsencesCard';
import { DaySchedule } from './DaySchedule';
import { EmptyClassesNotice } from './EmptyClassesNotice';
import { LessonHero } from './LessonHero';
import { PlanningLinks } from './PlanningLinks';

interface TodayAgendaProps {
  sources: AgendaSources;
  /** The day whose lessons are listed. Undefined means today. */
  date: LocalDate | undefined;
  hasTwoColumns: boolean;
}

/** Today for a teacher who has a timetable. The lessons are painted first, and the rest follows. */
export function TodayAgenda({ sources, date, hasTwoColumns }: TodayAgendaProps): ReactElement {
  const today = useToday();
  const time = useClockValue(toLocalTime);
  const entry = useMemo(() => findUpcomingEntry(sources, today, time), [sources, today, time]);
  const overview = (
    <>
      {entry && <LessonHero entry={entry} today={today} time={time} />}
      <Deferred>
        <EmptyClassesNotice />
      </Deferred>
    </>
  );
  const links = (
    <Deferred>
      <UnexcusedAbsencesCard />
      <PlanningLinks />
    </Deferred>
  );

  // `DaySchedule` keeps its parent in both layouts, so that its open sheets survive a rotation.
  return (
    <Stack direction="row" align="flex-start" gap="xxl">
      {hasTwoColumns && (
        <Stack grow gap="lg">
          {overview}
          {links}
        </Stack>
      )}
      <Stack grow gap="lg">
        {!hasTwoColumns && overview}
        <DaySchedule sources={sources} date={date ?? today} today={today} />
        {!hasTwoColumns && links}
      </Stack>
    </Stack>
  );
}
