import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput } from '../../components/forms/CodeInput';
import {
  ActionButton,
  Column,
  FormLayout,
  MessageBanner,
  Surface,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { deleteAccount } from '../../context/login';
import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import { useOutboxItems } from '../../offline/outbox';
import { requestDeletionCode } from '../../services/accountDeletion';
import { isRetryable } from '../../services/apiError';
import { ExplanationRow } from './ExplanationRow';

const CONSEQUENCES = [
  { name: 'account', icon: 'person-remove', tone: 'red' },
  { name: 'phone', icon: 'phone-portrait', tone: 'amber' },
  { name: 'content', icon: 'chatbubbles', tone: 'navy' },
] as const;

export function AccountDeletionScreen() {
  const [isCodeSent, setIsCodeSent] = useState(false);
  return isCodeSent ? <CodeStep /> : <ExplanationStep onCodeSent={() => setIsCodeSent(true)} />;
}

function ExplanationStep({ onCodeSent }: { onCodeSent: () => void }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const unsentCount = useOutboxItems().length;
  const sending = useApiMutation({
    send: requestDeletionCode,
    onSuccess: onCodeSent,
    isErrorInline: true,
  });
  const footer = (
    <>
      {sending.error && <MessageBanner message={describeError(sending.error)} />}
      <ActionButton
        label={t('privacy.deletion.requestCode')}
        isBusy={sending.isPending}
        onPress={sending.mutate}
      />
    </>
  );
  return (
    <FormLayout title={t('privacy.deletion.title')} footer={footer}>
      <Surface>
        <StepHeading
          title={t('privacy.deletion.warning')}
          hint={t('privacy.deletion.warningHint')}
        />
        {CONSEQUENCES.map(({ name, ...tileProps }) => (
          <ExplanationRow
            key={name}
            {...tileProps}
            title={t(`privacy.deletion.consequences.${name}.title`)}
            text={t(`privacy.deletion.consequences.${name}.text`)}
          />
        ))}
      </Surface>
      {role === 'parent' && (
        <MessageBanner tone="blue" icon="albums" message={t('privacy.deletion.exportFirst')} />
      )}
      {role === 'foreign_teacher' && (
        <MessageBanner
          tone="amber"
          icon="videocam"
          message={t('privacy.deletion.lessonsCancelled')}
        />
      )}
      {unsentCount > 0 && (
        <MessageBanner
          tone="amber"
          message={t('profile.signOutUnsentHint', { count: unsentCount })}
        />
      )}
    </FormLayout>
  );
}

function CodeStep() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const [code, setCode] = useState('');
  const deletion = useApiMutation({
    send: deleteAccount,
    successMessage: t('privacy.deletion.done'),
    isErrorInline: true,
  });

  function changeCode(nextCode: string) {
    if (deletion.isPending) return;
    setCode(nextCode);
    deletion.reset();
  }

  const resending = useApiMutation({
    send: requestDeletionCode,
    successMessage: t('signIn.resent'),
    onSuccess: () => changeCode(''),
  });
  const footer = (
    <ActionButton
      variant="danger"
      label={t('privacy.deletion.confirm')}
      disabled={code.length < CODE_LENGTH}
      isBusy={deletion.isPending}
      onPress={() => deletion.mutate(code)}
    />
  );
  return (
    <FormLayout title={t('privacy.deletion.title')} footer={footer}>
      <Surface>
        <StepHeading
          title={t('privacy.deletion.codeTitle')}
          hint={t('privacy.deletion.codeHint', { email })}
        />
        <CodeInput
          label={t('signIn.codeLabel')}
          code={code}
          isInvalid={deletion.isError && !isRetryable(deletion.error)}
          onChange={changeCode}
        />
        {deletion.error && <MessageBanner message={describeError(deletion.error)} />}

        <ActionButton
          isCompact
          variant="text"
          label={t('signIn.resend')}
          isBusy={resending.isPending}
          onPress={resending.mutate}
          style={{ alignSelf: 'flex-end' }}
        />
      </Surface>
    </FormLayout>
  );
}

function StepHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <Column gap="xs">
      <Typography role="heading" variant="heading" color="navy">
        {title}
      </Typography>
      <Typography color="muted">{hint}</Typography>
    </Column>
  );
}
