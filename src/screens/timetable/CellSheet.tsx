import { useState, type ReactElement } from 'react';

import { Button, Row, RowGroup, Sheet } from '../../components';
import type { Timetable } from '../../domain/calendar';
import { useTranslation } from '../../i18n/useTranslation';
import { isInCell, type Cell } from './cell';
import { SlotSheet } from './SlotSheet';
import { useSlotFormat } from './useSlotFormat';
import type { SlotView } from './useSlotViews';

interface CellSheetProps {
  timetable: Timetable;
  views: readonly SlotView[];
  cell: Cell;
  /** Set in the timetable of one class. */
  classId?: string;
  onClose: () => void;
}

interface Step {
  name: 'list' | 'form';
  /** The slot that the form edits. */
  slotId?: string;
}

/** Lists the slots of a cell. A cell without a slot of the shown classes opens the form at once. */
export function CellSheet(props: CellSheetProps): ReactElement {
  const { timetable, views, cell, classId, onClose } = props;
  const { t } = useTranslation('timetable');
  const { formatCell } = useSlotFormat(timetable);
  const cellViews = views.filter(({ slot }) => isInCell(slot, cell));
  const isOccupied = cellViews.some(({ slot }) => !classId || slot.classId === classId);
  const [step, setStep] = useState<Step>({ name: isOccupied ? 'list' : 'form' });

  if (step.name === 'form') {
    return <SlotSheet {...props} edited={cellViews.find(({ slot }) => slot.id === step.slotId)} />;
  }
  return (
    <Sheet title={formatCell(cell)} onClose={onClose}>
      <RowGroup>
        {cellViews.map(({ slot, title, details, isOverlapping }) => (
          <Row
            key={slot.id}
            icon={isOverlapping ? 'warning-outline' : 'create-outline'}
            tone={isOverlapping ? 'error' : 'primary'}
            title={title}
            subtitle={details}
            onPress={() => setStep({ name: 'form', slotId: slot.id })}
          />
        ))}
      </RowGroup>
      <Button
        variant="add"
        label={t('slot.addAnother')}
        onPress={() => setStep({ name: 'form' })}
      />
    </Sheet>
  );
}
