import { useState, type ReactElement } from 'react';

import {
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  Text,
} from '../../components';
import { CardList } from '../../components/CardList';
import type { UnexcusedAbsences } from '../../domain/absences';
import { formatClassName } from '../../domain/classes';
import { formatStudentName } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { formatUnexcusedTime } from '../../i18n/absenceFormat';
import { formatDateRange } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { ExcuseSheet } from './ExcuseSheet';
import { useExcuse } from './useExcuse';
import { useUnexcusedAbsences } from './useUnexcusedAbsences';

export function UnexcusedAbsencesScreen(): ReactElement {
  const { t } = useTranslation('absences');
  const format = useFormat();
  const classes = useUnexcusedAbsences();
  const excuseAbsences = useExcuse();
  const [selection, setSelection] = useState<UnexcusedAbsences | null>(null);

  const renderRow = (unexcused: UnexcusedAbsences): ReactElement => {
    const name = formatStudentName(unexcused.student);
    const dates = formatDateRange(format, unexcused.range, 'dayMonth');
    return (
      <Row
        key={unexcused.student.id}
        avatarName={name}
        title={name}
        subtitle={`${formatUnexcusedTime(t, unexcused.totals)} · ${dates}`}
        onPress={() => setSelection(unexcused)}
        accessory={
          <IconButton
            tinted
            icon="checkmark-done"
            label={t('unexcused.excuseAll', { name })}
            onPress={() => excuseAbsences(unexcused, '')}
          />
        }
      />
    );
  };

  const hint = (
    <Text variant="caption" color="textSecondary">
      {t('unexcused.hint')}
    </Text>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('unexcused.emptyTitle')}
      hint={t('unexcused.emptyHint')}
    />
  );

  return (
    <Screen title={t('unexcused.title')} scroll={false} padded={false} width="full">
      <CardList
        data={classes}
        keyExtractor={({ schoolClass }) => schoolClass.id}
        initialNumToRender={3}
        renderItem={({ item }) => (
          <Section title={formatClassName(item.schoolClass)}>
            <RowGroup>{item.students.map(renderRow)}</RowGroup>
          </Section>
        )}
        ListHeaderComponent={classes?.length ? hint : null}
        ListEmptyComponent={classes ? emptyState : <Skeleton />}
      />
      {selection && (
        <ExcuseSheet
          student={selection.student}
          initialRange={selection.range}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
