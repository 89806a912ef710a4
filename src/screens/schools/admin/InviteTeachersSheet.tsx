import { useState, type ReactElement } from 'react';

import { Button, ProgressBar, Sheet, TextField } from '../../../components';
import { INVITE_VALIDITY_DAYS, MAX_INVITES_PER_REQUEST } from '../../../domain/schools/contract';
import { parseEmailList } from '../../../domain/schools/emailList';
import { useAction } from '../../../hooks/useAction';
import { useDraftState } from '../../../hooks/useDraft';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { sendInvites } from '../../../store/schools/sendInvites';
import { SchoolErrorNotice } from '../SchoolErrorNotice';

interface InviteTeachersSheetProps {
  initialText: string;
  onChanged: () => void;
  onClose: () => void;
}

export function InviteTeachersSheet({
  initialText,
  onChanged,
  onClose,
}: InviteTeachersSheetProps): ReactElement {
  const { t, language } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();
  const [text, setText] = useDraftState(['invitees', initialText], initialText);
  const [fieldError, setFieldError] = useState<string>();
  const [progress, setProgress] = useState(0);
  const { emails, invalidEntries } = parseEmailList(text);

  const findInputError = (): string | undefined => {
    if (invalidEntries[0]) return t('inviteForm.invalidEntry', { entry: invalidEntries[0] });
    if (emails.length === 0) return t('inviteForm.empty');
    if (emails.length > MAX_INVITES_PER_REQUEST) {
      return t('inviteForm.tooMany', { max: MAX_INVITES_PER_REQUEST });
    }
    return undefined;
  };

  const sending = useAction(async () => {
    setProgress(0);
    const unsentEmails = await dispatch(sendInvites(emails, language, setProgress));
    onChanged();
    if (unsentEmails.length > 0) {
      setText(unsentEmails.join('\n'));
      setFieldError(t('inviteForm.unsent', { count: unsentEmails.length }));
    } else {
      onClose();
      showMessage(t('inviteForm.sent', { count: emails.length }));
    }
  });

  const submitForm = (): void => {
    const inputError = findInputError();
    setFieldError(inputError);
    if (!inputError) void sending.run();
  };

  return (
    <Sheet
      title={t('admin.invite')}
      dirty={text !== initialText && !sending.isRunning}
      onClose={() => !sending.isRunning && onClose()}
      footer={
        <Button
          label={t('inviteForm.send', { count: Math.max(emails.length, 1) })}
          loading={sending.isRunning}
          onPress={submitForm}
        />
      }
    >
      <TextField
        label={t('inviteForm.addresses')}
        hint={t('inviteForm.hint', { days: INVITE_VALIDITY_DAYS })}
        error={fieldError}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setFieldError(undefined);
        }}
        readOnly={sending.isRunning}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
      />
      {sending.isRunning && <ProgressBar label={t('inviteForm.sending')} progress={progress} />}
      <SchoolErrorNotice error={sending.error} />
    </Sheet>
  );
}
