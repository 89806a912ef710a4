import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ChoiceChips, IconButton, Stack } from '../../components';
import type { SeatingPlan } from '../../domain/records';
import { buildPlanActivation, getActivePlan } from '../../domain/seating/plans';
import { compareText } from '../../domain/text';
import { useSave } from '../../hooks/useSave';
import { useTranslation } from '../../i18n/useTranslation';

interface LayoutBarProps {
  plans: readonly SeatingPlan[];
  shownPlan: SeatingPlan;
  onShow: (planId: string) => void;
  onEdit: () => void;
  onCreate: () => void;
}

export function LayoutBar({
  plans,
  shownPlan,
  onShow,
  onEdit,
  onCreate,
}: LayoutBarProps): ReactElement {
  const { t } = useTranslation('seating');
  const save = useSave();
  const activePlan = getActivePlan(plans);
  const options = [...plans]
    .sort((left, right) => compareText(left.name, right.name))
    .map(({ id, name }) => ({
      value: id,
      label: id === activePlan?.id ? t('activeLayout', { name }) : name,
    }));

  return (
    <>
      <Stack direction="row" align="flex-start" gap={0}>
        <ChoiceChips
          label={t('layouts')}
          hideLabel
          options={options}
          value={shownPlan.id}
          onChange={onShow}
          containerStyle={styles.layouts}
        />
        <IconButton icon="create-outline" label={t('form.edit')} onPress={onEdit} />
        <IconButton icon="add" tinted label={t('form.new')} onPress={onCreate} />
      </Stack>
      {shownPlan !== activePlan && (
        <Button
          variant="secondary"
          compact
          icon="checkmark-circle-outline"
          label={t('activate')}
          style={styles.activate}
          onPress={() => save(({ now }) => buildPlanActivation(plans, shownPlan, now))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layouts: { flex: 1 },
  activate: { alignSelf: 'flex-start' },
});
