import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../components';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../../domain/records';
import { useMountedRowCount } from '../../../hooks/useMountedRowCount';
import { createStyles } from '../../../hooks/useTheme';
import { CellCursor } from '../entry/CellCursor';
import type { TableEditor } from '../entry/useTableEditor';
import { TableBody } from './TableBody';
import { ColumnHeader, MeanRowHeader, RowHeader, TableCorner } from './TableHeaders';
import { computeColumnWidths, ROW_HEIGHT } from './tableMetrics';
import { TableViewport } from './TableViewport';
import { useVisibleColumns } from './useVisibleColumns';

/** The callbacks must keep their identity, or every header is rendered again. */
interface GradeTableViewProps {
  table: GradeTable;
  editor: TableEditor;
  onOpenStudent: (student: Student) => void;
  onOpenAverage: (student: Student) => void;
  onOpenAssessment: (assessment: Assessment) => void;
}

/** The least height of the headers and tabs above the first row. */
const MIN_BODY_OFFSET = 220;

export function GradeTableView({
  table,
  editor,
  onOpenStudent,
  onOpenAverage,
  onOpenAssessment,
}: GradeTableViewProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const widths = useMemo(() => computeColumnWidths(windowWidth), [windowWidth]);
  const columnCount = table.assessments.length;
  const { startIndex, endIndex, onHorizontalScroll } = useVisibleColumns(columnCount, widths);
  const rowCount = useMountedRowCount(ROW_HEIGHT, MIN_BODY_OFFSET);
  const rows = useMemo(
    () => table.students.slice(0, rowCount).map(table.getRow),
    [table, rowCount],
  );
  const assessments = useMemo(
    () => table.assessments.slice(startIndex, endIndex),
    [table.assessments, startIndex, endIndex],
  );

  const { selection } = editor;
  const cursorX = (selection?.columnIndex ?? columnCount - 1) * widths.assessment;
  const cursorY = (selection?.rowIndex ?? 0) * ROW_HEIGHT;
  const hasSelection = selection !== null;
  // Two rows high, so that the next student is visible too.
  const revealedRectangle = useMemo(
    () =>
      hasSelection
        ? { x: cursorX, y: cursorY, width: widths.assessment, height: 2 * ROW_HEIGHT }
        : null,
    [hasSelection, cursorX, cursorY, widths],
  );

  const visibleColumnsStyle = {
    marginLeft: startIndex * widths.assessment,
    width: (endIndex - startIndex) * widths.assessment,
  };

  return (
    <Box style={styles.frame}>
      <TableViewport
        rowHeaderWidth={widths.name + widths.average}
        bodyWidth={columnCount * widths.assessment}
        revealedRectangle={revealedRectangle}
        onHorizontalScroll={onHorizontalScroll}
        corner={<TableCorner widths={widths} />}
        columnHeaders={
          <Box style={[styles.columnHeaders, visibleColumnsStyle]}>
            {assessments.map((assessment) => (
              <ColumnHeader
                key={assessment.id}
                assessment={assessment}
                isSelected={assessment === selection?.assessment}
                onOpen={onOpenAssessment}
              />
            ))}
          </Box>
        }
        rowHeaders={
          <>
            {rows.map(({ student, average }) => (
              <RowHeader
                key={student.id}
                student={student}
                average={average.value}
                scale={table.schoolClass.gradeScale}
                widths={widths}
                isSelected={student === selection?.student}
                onOpenStudent={onOpenStudent}
                onOpenAverage={onOpenAverage}
              />
            ))}
            {rows.length === table.students.length && <MeanRowHeader />}
          </>
        }
      >
        <Box style={visibleColumnsStyle}>
          <TableBody
            table={table}
            rows={rows}
            assessments={assessments}
            pendingEdits={editor.pendingEdits}
            onSelect={editor.selectCell}
          />
        </Box>
        <Box style={[styles.cursor, { left: cursorX, top: cursorY, width: widths.assessment }]}>
          <CellCursor editor={editor} />
        </Box>
      </TableViewport>
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  columnHeaders: { flexDirection: 'row' },
  cursor: { position: 'absolute', height: ROW_HEIGHT, pointerEvents: 'none' },
}));
