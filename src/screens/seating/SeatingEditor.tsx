import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ScreenBody, Stack } from '../../components';
import type { SeatingPlan, Student } from '../../domain/records';
import type { Desk } from '../../domain/records/seatingPlan';
import type { Point } from '../../domain/seating/geometry';
import { findOccupant, hasDesk, listUnseatedStudents } from '../../domain/seating/seats';
import { formatStudentName } from '../../domain/students';
import { useTranslation } from '../../i18n/useTranslation';
import { StudentQuickCard } from '../student/StudentQuickCard';
import { DragPreview } from './DragPreview';
import { PlanCanvas, type PlanCanvasHandle } from './PlanCanvas';
import { SeatButton, type SeatHandlers } from './SeatButton';
import { SeatTray } from './SeatTray';
import { isPointInView, useSeatDrag } from './useSeatDrag';
import { useSeatEditor } from './useSeatEditor';

interface SeatingEditorProps {
  plan: SeatingPlan;
  students: readonly Student[];
  header: ReactNode;
}

export function SeatingEditor({ plan, students, header }: SeatingEditorProps): ReactElement {
  const { t } = useTranslation('seating');
  const editor = useSeatEditor(plan, students);
  const container = useRef<View>(null);
  const tray = useRef<View>(null);
  const canvas = useRef<PlanCanvasHandle>(null);
  const [quickCardStudent, setQuickCardStudent] = useState<Student | null>(null);
  const deskLabels = useMemo(() => t('desk', { returnObjects: true }), [t]);

  const dropStudent = async (student: Student, point: Point): Promise<void> => {
    if (isPointInView(point, tray.current)) return editor.placeStudent(student, null);
    const position = canvas.current?.findPositionAt(point);
    if (position && hasDesk(plan, position)) await editor.placeStudent(student, position);
  };
  const { controller, activeDrag } = useSeatDrag(container, dropStudent);
  const handlers: SeatHandlers = {
    dragController: controller,
    onPress: editor.pressSeat,
    onLongPress: setQuickCardStudent,
  };

  const getStudentState = (student: Student): 'dragged' | 'selected' | 'normal' => {
    if (student.id === activeDrag?.student.id) return 'dragged';
    return student === editor.selectedStudent ? 'selected' : 'normal';
  };

  const renderDesk = (desk: Desk): ReactNode => {
    const position = `${deskLabels.row} ${desk.row + 1}, ${deskLabels.seat} ${desk.col + 1}`;
    if (!hasDesk(plan, desk)) {
      const label = `${deskLabels.removed}, ${position}`;
      return (
        editor.isEditingDesks && (
          <SeatButton {...handlers} {...desk} label={label} state="removed" />
        )
      );
    }
    const student = findOccupant(editor.seats, students, desk);
    return (
      <SeatButton
        {...handlers}
        {...desk}
        label={`${student ? formatStudentName(student) : deskLabels.empty}, ${position}`}
        student={student}
        state={student ? getStudentState(student) : 'normal'}
      />
    );
  };

  return (
    <View ref={container} collapsable={false} style={styles.container}>
      <ScreenBody width="full">
        <Stack gap={0}>
          {header}
          <Stack direction="row" wrap gap={6}>
            <Chip icon="shuffle" label={t('shuffle')} onPress={editor.shuffleStudents} />
            <Chip
              label={t('teacherView')}
              selected={Boolean(plan.teacherView)}
              onPress={editor.toggleTeacherView}
            />
            <Chip
              label={t('editDesks')}
              selected={editor.isEditingDesks}
              onPress={editor.toggleDeskEditing}
            />
          </Stack>
          <PlanCanvas ref={canvas} plan={plan} renderDesk={renderDesk} />
        </Stack>
      </ScreenBody>
      <SeatTray
        ref={tray}
        editor={editor}
        unseatedStudents={listUnseatedStudents(editor.seats, students)}
        renderStudent={(student) => (
          <SeatButton
            {...handlers}
            label={formatStudentName(student)}
            student={student}
            state={getStudentState(student)}
          />
        )}
        onOpenQuickCard={setQuickCardStudent}
      />
      {activeDrag && <DragPreview {...activeDrag} pointer={controller.pointer} />}
      {quickCardStudent && (
        <StudentQuickCard student={quickCardStudent} onClose={() => setQuickCardStudent(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
