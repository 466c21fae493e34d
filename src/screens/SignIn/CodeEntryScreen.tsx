import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeInput } from '../../components/forms/CodeInput';
import { ActionButton, Column, Row, Typography } from '../../components/ui';
import { signIn } from '../../context/login';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServerNow } from '../../hooks/useServerNow';
import { describeError } from '../../locales/errorMessage';
import { formatCountdown } from '../../locales/format';
import { verifySignInCode } from '../../services/account';
import { isRetryable } from '../../services/apiError';
import { sizes, spacing } from '../../theme/tokens';
import { sendCode, type SentCode } from './sendCode';
import { SignInLayout } from './SignInLayout';

interface CodeEntryScreenProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeEntryScreen({ sentCode, onCodeSent, onChangeEmail }: CodeEntryScreenProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const nowMs = useServerNow(1000).getTime();
  const secondsUntilExpiry = Math.round((sentCode.expiresAtMs - nowMs) / 1000);
  const secondsUntilResend = Math.round((sentCode.resendAtMs - nowMs) / 1000);

  const verification = useApiMutation({
    send: async (enteredCode: string) =>
      signIn(await verifySignInCode(sentCode.email, enteredCode)),
    isErrorInline: true,
  });
  const resending = useApiMutation({
    send: sendCode,
    successMessage: t('signIn.resent'),
    onSuccess(nextCode) {
      setCode('');
      verification.reset();
      onCodeSent(nextCode);
    },
  });

  // A refused code is cleared, because a full input ignores typed and autofilled digits.
  function submitCode(enteredCode: string) {
    verification.mutate(enteredCode, { onError: (error) => isRetryable(error) || setCode('') });
  }

  function handleCodeChange(nextCode: string) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verification.reset();
  }

  const submitButton = (
    <ActionButton
      label={t('signIn.submit')}
      disabled={code.length < CODE_LENGTH}
      isBusy={verification.isPending}
      onPress={() => submitCode(code)}
    />
  );
  return (
    <SignInLayout title={t('signIn.codeTitle')} footer={submitButton}>
      <Column gap="xs" style={{ marginTop: -spacing.lg }}>
        <Row>
          <Typography variant="small" color="muted" style={{ flexShrink: 1 }}>
            {sentCode.email}
          </Typography>
          <ActionButton
            isCompact
            variant="text"
            label={t('signIn.changeEmail')}
            onPress={onChangeEmail}
          />
        </Row>
        <CodeInput
          label={t('signIn.codeLabel')}
          code={code}
          isInvalid={verification.isError}
          onChange={handleCodeChange}
        />
        {verification.error && (
          <Typography role="alert" variant="small" color="red" style={{ marginTop: spacing.xs }}>
            {describeError(verification.error)}
          </Typography>
        )}
        <Row spread style={{ minHeight: sizes.touchTarget }}>
          <Typography variant="small" color="muted">
            {secondsUntilExpiry > 0
              ? t('signIn.expiresIn', { time: formatCountdown(secondsUntilExpiry) })
              : t('signIn.expired')}
          </Typography>
          {secondsUntilResend > 0 ? (
            <Typography variant="small" color="muted">
              {t('signIn.resendIn', { count: secondsUntilResend })}
            </Typography>
          ) : (
            <ActionButton
              isCompact
              variant="text"
              label={t('signIn.resend')}
              isBusy={resending.isPending}
              onPress={() => resending.mutate(sentCode.email)}
            />
          )}
        </Row>
      </Column>
    </SignInLayout>
  );
}
