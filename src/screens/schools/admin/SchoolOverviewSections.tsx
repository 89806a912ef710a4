import { useState, type ReactElement } from 'react';

import { Button, EmptyState, Hero, IconButton, Notice, Stack, Text } from '../../../components';
import type { SchoolOverview } from '../../../domain/schools/contract';
import { useTranslation } from '../../../i18n/useTranslation';
import { InviteList } from './InviteList';
import { InviteTeachersSheet } from './InviteTeachersSheet';
import { SchoolNameSheet } from './SchoolNameSheet';
import { TeacherList } from './TeacherList';

interface SchoolOverviewSectionsProps {
  overview: SchoolOverview;
  onChanged: () => void;
}

export function SchoolOverviewSections({
  overview: { schoolName, teachers, invites },
  onChanged,
}: SchoolOverviewSectionsProps): ReactElement {
  const { t } = useTranslation('schools');
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  /** The initial text of the invite sheet, or null while the sheet is closed. */
  const [inviteText, setInviteText] = useState<string | null>(null);
  const pendingCount = invites.filter(({ status }) => status === 'pending').length;

  return (
    <>
      {schoolName === null ? (
        <EmptyState
          icon="school-outline"
          title={t('admin.noSchool')}
          hint={t('admin.noSchoolHint')}
          action={{ label: t('admin.create'), onPress: () => setIsNameSheetOpen(true) }}
        />
      ) : (
        <>
          <Hero
            figures={[
              { label: t('admin.teachers'), value: String(teachers.length) },
              { label: t('admin.openInvites'), value: String(pendingCount) },
            ]}
            footer={
              <Button
                variant="onHero"
                icon="person-add-outline"
                label={t('admin.invite')}
                onPress={() => setInviteText('')}
              />
            }
          >
            <Stack direction="row">
              <Stack grow>
                <Text headingLevel={2} variant="heading" color="onHero">
                  {schoolName}
                </Text>
              </Stack>
              <IconButton
                icon="create-outline"
                color="onHero"
                label={t('admin.rename')}
                onPress={() => setIsNameSheetOpen(true)}
              />
            </Stack>
          </Hero>
          <TeacherList teachers={teachers} onChanged={onChanged} />
          <InviteList invites={invites} onChanged={onChanged} onInviteAgain={setInviteText} />
          <Notice tone="neutral" icon="lock-closed-outline" message={t('admin.noAccess')} />
        </>
      )}
      {isNameSheetOpen && (
        <SchoolNameSheet
          schoolName={schoolName}
          onChanged={onChanged}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      {inviteText !== null && (
        <InviteTeachersSheet
          initialText={inviteText}
          onChanged={onChanged}
          onClose={() => setInviteText(null)}
        />
      )}
    </>
  );
}
