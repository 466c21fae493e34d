import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { FormTextField } from '../../components/forms/FormTextField';
import { buildEmailSchema } from '../../components/forms/schemas';
import { ActionButton, Typography } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { describeError } from '../../locales/errorMessage';
import { fieldLimits } from '../../services/generated/limits';
import { sendCode, type SentCode } from './sendCode';
import { SignInLayout } from './SignInLayout';

const schema = yup.object({ email: buildEmailSchema(fieldLimits.CodeRequestInput.email) });

interface EmailEntryScreenProps {
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailEntryScreen({ initialEmail, onCodeSent }: EmailEntryScreenProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: initialEmail } });
  const request = useApiMutation({ send: sendCode, onSuccess: onCodeSent, isErrorInline: true });
  const submitEmail = form.handleSubmit(({ email }) => request.mutate(email));

  return (
    <SignInLayout
      title={t('signIn.emailTitle')}
      footer={
        <ActionButton
          label={t('signIn.requestCode')}
          isBusy={request.isPending}
          onPress={submitEmail}
        />
      }>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailExample')}
        error={request.error ? describeError(request.error) : undefined}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onChange={request.reset}
        onSubmitEditing={() => submitEmail()}
      />
      <Typography variant="small" color="muted">
        {t('signIn.emailHint')}
      </Typography>
    </SignInLayout>
  );
}
