import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { SeatingPlan, Student } from '../../domain/records';
import { buildUpdate, type RecordPatch } from '../../domain/records/changes';
import type { Desk } from '../../domain/records/seatingPlan';
import {
  moveStudent,
  resolveSeats,
  shuffleSeats,
  toggleDesk,
  type Seat,
} from '../../domain/seating/seats';
import { useHaptics } from '../../hooks/useHaptics';
import { useSave, type SaveOptions } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';
import type { SeatHandlers } from './SeatButton';

export interface SeatEditor {
  seats: readonly Seat[];
  /** The student who was picked by a tap and is placed by the next. */
  selectedStudent: Student | undefined;
  isEditingDesks: boolean;
  pressSeat: SeatHandlers['onPress'];
  /** A `desk` of null unseats the student. */
  placeStudent: (student: Student, desk: Desk | null) => Promise<void>;
  shuffleStudents: () => void;
  toggleDeskEditing: () => void;
  toggleTeacherView: () => void;
}

export function useSeatEditor(plan: SeatingPlan, students: readonly Student[]): SeatEditor {
  const { t } = useTranslation('seating');
  const save = useSave();
  const haptics = useHaptics();
  const [selectedId, setSelectedId] = useState<string>();
  const [isEditingDesks, setIsEditingDesks] = useState(false);
  const seats = useMemo(() => resolveSeats(plan, students), [plan, students]);
  const selectedStudent = students.find(({ id }) => id === selectedId);

  const updatePlan = (
    patch: RecordPatch<'seatingPlans'>,
    options?: SaveOptions,
  ): Promise<boolean> => save(() => [buildUpdate('seatingPlans', plan, patch)], options);

  const placeStudent: SeatEditor['placeStudent'] = async (student, desk) => {
    setSelectedId(undefined);
    const newSeats = moveStudent(seats, student.id, desk);
    if (newSeats !== seats) await updatePlan({ seats: newSeats }, { onSaved: haptics.confirmMark });
  };

  return {
    seats,
    selectedStudent,
    isEditingDesks,
    placeStudent,
    pressSeat: useLatestCallback<SeatEditor['pressSeat']>((student, desk) => {
      if (isEditingDesks) {
        if (desk) void updatePlan({ removedDesks: toggleDesk(plan, desk) });
      } else if (selectedStudent && desk) {
        void placeStudent(selectedStudent, desk);
      } else {
        setSelectedId(student === selectedStudent ? undefined : student?.id);
      }
    }),
    shuffleStudents: () =>
      void updatePlan(
        { seats: shuffleSeats(plan, students, Math.random) },
        { undoMessage: t('shuffled') },
      ),
    toggleDeskEditing: () => {
      setSelectedId(undefined);
      setIsEditingDesks(!isEditingDesks);
    },
    toggleTeacherView: () => void updatePlan({ teacherView: !plan.teacherView }),
  };
}
