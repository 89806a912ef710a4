import { useState, type ReactElement, type ReactNode } from 'react';

import {
  Button,
  MultiChoiceChips,
  Notice,
  Pills,
  Screen,
  Section,
  TextField,
} from '../../components';
import { swapNameOrder } from '../../domain/imports/columnMapping';
import type { Sheet } from '../../domain/imports/sheet';
import {
  buildStudentImport,
  MAX_GROUP_COUNT,
  MAX_STUDENTS_PER_CLASS,
} from '../../domain/imports/studentImport';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/records/roster';
import { usePendingSave } from '../../hooks/usePendingSave';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { ColumnsCard } from './ColumnsCard';
import { EntryList } from './EntryList';
import { useClassListDraft } from './useClassListDraft';
import { useStudentImport } from './useStudentImport';

interface StudentPreviewProps {
  title: string;
  sheet: Sheet;
  /** The class that receives all students. Unset, each row goes to the class that it names. */
  classId?: string;
  /** The source of `sheet`, shown above the preview. */
  children: ReactNode;
}

export function StudentPreview({
  title,
  sheet,
  classId,
  children,
}: StudentPreviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const { navigate, popTo } = useAppNavigation();
  const { save, isSaving } = usePendingSave();
  const { classList, entries, setMapping, correctEntry } = useClassListDraft(sheet, classId);
  const plan = useStudentImport(entries, classId);
  const [previewName, setPreviewName] = useState<string>();
  const disableDiscardGuard = useDiscardGuard(entries.length > 0);

  const { groups, selectedGroups, additions } = plan;
  const previewGroup = selectedGroups.find(({ name }) => name === previewName) ?? selectedGroups[0];
  const newEntries = new Set(additions.flatMap((addition) => addition.entries));
  const hasTooManyGroups = groups.length > MAX_GROUP_COUNT;
  const hasTooManyStudents = additions.some(
    (addition) => addition.entries.length > MAX_STUDENTS_PER_CLASS,
  );
  const toOption = ({ name }: { name: string }): { value: string; label: string } => ({
    value: name,
    label: name || t('groups.unnamed'),
  });

  const leaveScreen = (): void => {
    disableDiscardGuard();
    if (classId) popTo('Class', { classId });
    else navigate('Classes');
  };

  const addStudents = (): Promise<boolean> =>
    save((context) => buildStudentImport(additions, plan.schoolYear, context), {
      undoMessage: t('students.added', { count: newEntries.size }),
      onSaved: leaveScreen,
    });

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('students.add', { count: newEntries.size })}
          disabled={newEntries.size === 0 || hasTooManyStudents || plan.isClassNameMissing}
          loading={isSaving}
          onPress={addStudents}
        />
      }
    >
      {children}
      <ColumnsCard classList={classList} onChange={setMapping} />
      {hasTooManyGroups && (
        <Notice tone="error" message={t('groups.tooMany', { limit: MAX_GROUP_COUNT })} />
      )}
      {hasTooManyStudents && (
        <Notice tone="error" message={t('students.tooMany', { limit: MAX_STUDENTS_PER_CLASS })} />
      )}
      {groups.length > 1 && !hasTooManyGroups && (
        <Section
          title={t('groups.title')}
          action={{
            label: t('groups.selectAll'),
            onPress: () => plan.selectGroups(groups.map(({ name }) => name)),
          }}
        >
          <MultiChoiceChips
            hideLabel
            label={t('groups.title')}
            options={groups.map(toOption)}
            value={selectedGroups.map(({ name }) => name)}
            onChange={plan.selectGroups}
          />
        </Section>
      )}
      {plan.needsClassName && (
        <TextField
          label={t('groups.className')}
          hint={t('groups.classNameHint')}
          value={plan.className}
          maxLength={MAX_CLASS_NAME_LENGTH}
          autoCapitalize="none"
          onChangeText={plan.setClassName}
        />
      )}
      {previewGroup && (
        <Section
          title={t('entries.title')}
          action={{
            label: t('entries.swap'),
            icon: 'swap-horizontal',
            onPress: () => setMapping(swapNameOrder(classList.mapping)),
          }}
        >
          {selectedGroups.length > 1 && (
            <Pills
              padded={false}
              label={t('entries.title')}
              options={selectedGroups.map(toOption)}
              value={previewGroup.name}
              onChange={setPreviewName}
            />
          )}
          <EntryList
            entries={previewGroup.entries}
            newEntries={newEntries}
            onCorrect={correctEntry}
          />
        </Section>
      )}
    </Screen>
  );
}
