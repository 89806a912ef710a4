import type { ReactElement } from 'react';

import { EmptyState, IconButton, Row, RowGroup, Section } from '../../../components';
import type { TeacherSummary } from '../../../domain/schools/contract';
import { compareText } from '../../../domain/text';
import { useTranslation } from '../../../i18n/useTranslation';
import { callFunction } from '../../../store/schools/callFunction';
import { useConfirmedCall } from '../useConfirmedCall';

interface TeacherListProps {
  teachers: TeacherSummary[];
  onChanged: () => void;
}

export function TeacherList({ teachers, onChanged }: TeacherListProps): ReactElement {
  const { t } = useTranslation(['schools', 'common']);
  const callAfterConfirmation = useConfirmedCall(onChanged);
  const sortedTeachers = teachers
    .map((teacher) => ({ ...teacher, name: teacher.displayName || teacher.invitedEmail }))
    .sort((a, b) => compareText(a.name, b.name));

  const removeTeacher = (uid: string, name: string): Promise<void> =>
    callAfterConfirmation(callFunction('removeTeacher', { uid }), {
      title: t('admin.removeTitle', { name }),
      message: t('admin.removeMessage'),
      confirmLabel: t('common:remove'),
      icon: 'person-remove-outline',
    });

  return (
    <Section title={t('admin.teachers')} testID="school-admin-teachers">
      {teachers.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('admin.noTeachers')}
          hint={t('admin.noTeachersHint')}
        />
      ) : (
        <RowGroup>
          {sortedTeachers.map(({ uid, name, invitedEmail }) => (
            <Row
              key={uid}
              avatarName={name}
              title={name}
              subtitle={name === invitedEmail ? undefined : invitedEmail}
              accessory={
                <IconButton
                  icon="person-remove-outline"
                  label={t('admin.remove', { name })}
                  onPress={() => removeTeacher(uid, name)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
