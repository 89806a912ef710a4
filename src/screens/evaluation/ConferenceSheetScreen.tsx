import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Screen, Skeleton, Stack, Text } from '../../components';
import { NoStudents } from '../../components/NoStudents';
import { getTerm } from '../../domain/calendar';
import { formatClassName } from '../../domain/classes';
import type { RangeSelection } from '../../domain/evaluation';
import { useSchoolYear } from '../../hooks/useCalendar';
import { useIsWide } from '../../hooks/useIsWide';
import { useClassRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/format';
import { ConferenceList } from './conference/ConferenceList';
import { ConferenceTable } from './conference/ConferenceTable';
import { buildConferenceDocument } from './documents/evaluationDocuments';
import { ExportButtons } from './ExportButtons';
import { RangePicker } from './RangePicker';
import { useAverageSheet } from './useAverageSheet';
import { useEvaluation } from './useEvaluation';
import { useReportFormat } from './useReportFormat';

const TABLE_MIN_WINDOW_WIDTH = 1260;
const TERM_SELECTIONS = { 1: { preset: 'firstTerm' }, 2: { preset: 'secondTerm' } } as const;

export function ConferenceSheetScreen({ classId }: { classId: string }): ReactElement {
  const format = useReportFormat();
  const today = useToday();
  const hasRoomForTable = useIsWide(TABLE_MIN_WINDOW_WIDTH);
  const { showAverage, averageSheet } = useAverageSheet();
  const year = useSchoolYear(useClassRecords(classId, [])?.schoolClass.schoolYear);
  const [chosenSelection, setChosenSelection] = useState<RangeSelection>();
  const selection = chosenSelection ?? TERM_SELECTIONS[year ? getTerm(year, today) : 1];
  const result = useEvaluation(classId, null, selection);
  const title = format.t('conference.title');

  if (!result?.students.length || !year) {
    return (
      <Screen title={title}>
        {result && year ? <NoStudents classId={classId} /> : <Skeleton />}
      </Screen>
    );
  }

  const { evaluation } = result;
  const { schoolClass, range } = evaluation;
  const header = (
    <Stack>
      <Stack direction="row" align="flex-end" wrap>
        <Box style={styles.control}>
          <RangePicker
            year={year}
            selection={selection}
            range={range}
            onChange={setChosenSelection}
          />
        </Box>
        {range.from <= range.to && (
          <Box style={styles.control}>
            <ExportButtons buildDocument={() => buildConferenceDocument(format, evaluation)} />
          </Box>
        )}
      </Stack>
      <Text variant="caption" color="textSecondary">
        {formatDateRange(format, range)} · {format.formatMethod(schoolClass)}
      </Text>
    </Stack>
  );
  const Layout = hasRoomForTable ? ConferenceTable : ConferenceList;

  return (
    <Screen
      title={title}
      subtitle={formatClassName(schoolClass)}
      scroll={false}
      padded={hasRoomForTable}
      width="full"
    >
      <Layout evaluation={evaluation} header={header} showAverage={showAverage} />
      {averageSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
