import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';

import { EditFormLayout } from '../../../components/forms/EditFormLayout';
import { FormTextField } from '../../../components/forms/FormTextField';
import { buildEmailSchema, buildTextSchema } from '../../../components/forms/schemas';
import {
  ChoiceChip,
  Column,
  FieldFrame,
  Row,
  RowGroup,
  ScrollLayout,
  SegmentedControl,
  showConfirmation,
  Surface,
  ToggleRow,
  Typography,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/stack';
import type { Role } from '../../../services/account';
import { fieldLimits } from '../../../services/generated/limits';
import { createUser, editUser, type AccountDetail } from '../../../services/users';
import { useAccountDetail } from '../queries';
import { useRecordForm } from '../useRecordForm';
import { useInvitation } from './useInvitation';

const ROLES: Role[] = ['parent', 'korean_teacher', 'foreign_teacher', 'admin'];
const LOCALES = ['ko', 'en'] as const;

const accountSchema = yup.object({
  displayName: buildTextSchema(fieldLimits.AccountInput.displayName),
  email: buildEmailSchema(fieldLimits.AccountInput.email),
  role: yup.string().oneOf(ROLES).defined(),
  locale: yup.string().oneOf(LOCALES).defined(),
  sendsInvitation: yup.boolean().defined(),
});

type AccountValues = yup.InferType<typeof accountSchema>;
type AccountFormScreenProps = ScreenProps<'OfficeAccountForm'>;

/** A new account of a student must have a role that fits the link. A used account keeps its role. */
function listSelectableRoles(
  { role, linkedStudentId }: AccountFormScreenProps['route']['params'],
  account: AccountDetail | undefined
): Role[] {
  if (account && (account.lastSignInAt || account.students.length > 0)) return [account.role];
  if (!linkedStudentId) return ROLES;
  return role === 'parent' ? ['parent'] : ['korean_teacher', 'foreign_teacher'];
}

export function AccountFormScreen(props: AccountFormScreenProps) {
  const { t } = useTranslation();
  const { accountId } = props.route.params;
  const query = useAccountDetail(accountId);
  if (accountId && !query.data)
    return <ScrollLayout title={t('office.accounts.edit')} query={query} />;
  return <AccountForm {...props} account={query.data} />;
}

function AccountForm({ route, account }: AccountFormScreenProps & { account?: AccountDetail }) {
  const { t } = useTranslation();
  const { role: newRole = 'parent', linkedStudentId } = route.params;
  const roles = listSelectableRoles(route.params, account);
  const fixedRole = roles.length === 1 ? roles[0] : undefined;
  const invitation = useInvitation();
  const { form, layoutProps } = useRecordForm<AccountValues, AccountDetail>({
    draftKey: `office-account:${account?.id ?? `new:${newRole}:${linkedStudentId ?? ''}`}`,
    schema: accountSchema,
    isEdit: account !== undefined,
    defaultValues: {
      displayName: account?.displayName ?? '',
      email: account?.email ?? '',
      role: account?.role ?? newRole,
      locale: account?.locale ?? 'ko',
      sendsInvitation: account === undefined,
    },
    overrides: fixedRole && { role: fixedRole },
    save({ displayName, email, role, locale }, options) {
      const input = { displayName, email, role, locale };
      if (account) return editUser(account.id, input);
      return createUser(
        { ...input, studentIds: linkedStudentId ? [linkedStudentId] : [] },
        options
      );
    },
    fieldsByErrorCode: { email_taken: 'email', invalid_email: 'email', role_locked: 'role' },
    confirmSave({ email }, saveValues) {
      if (!account || email === account.email) return saveValues();
      showConfirmation({
        title: t('office.accounts.changeEmailTitle'),
        message: t('office.accounts.changeEmailHint', { email }),
        confirmLabel: t('office.accounts.changeEmail'),
        onConfirm: saveValues,
      });
    },
    onSaved(saved, { sendsInvitation }) {
      if (sendsInvitation) invitation.mutate(saved.id);
    },
  });
  const { control } = form;
  const role = useController({ control, name: 'role' });
  const locale = useController({ control, name: 'locale' }).field;
  const sendsInvitation = useController({ control, name: 'sendsInvitation' }).field;

  function changeRole(value: Role) {
    role.field.onChange(value);
    if (!account) locale.onChange(value === 'foreign_teacher' ? 'en' : 'ko');
  }

  return (
    <EditFormLayout
      title={account ? t('office.accounts.edit') : t('office.accounts.new')}
      {...layoutProps}>
      <Surface>
        <FieldFrame
          label={t('office.accounts.role')}
          error={role.fieldState.error?.message}
          hint={
            account && fixedRole
              ? t('office.errors.role_locked')
              : t(`office.accounts.roleHints.${role.field.value}`)
          }>
          {fixedRole ? (
            <Typography variant="subheading" color="navy">
              {t(`common.roles.${fixedRole}`)}
            </Typography>
          ) : (
            <Row wrap role="radiogroup">
              {roles.map((value) => (
                <Column key={value} style={styles.roleCell}>
                  <ChoiceChip
                    isOnCard
                    role="radio"
                    label={t(`common.roles.${value}`)}
                    isSelected={value === role.field.value}
                    onPress={() => changeRole(value)}
                  />
                </Column>
              ))}
            </Row>
          )}
        </FieldFrame>
      </Surface>
      <Surface>
        <FormTextField
          control={control}
          name="displayName"
          returnKeyType="next"
          label={t('office.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('office.accounts.email')}
          hint={t('office.accounts.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <FieldFrame label={t('profile.language')}>
          <SegmentedControl
            isOnCard
            options={LOCALES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
            value={locale.value}
            onChange={locale.onChange}
          />
        </FieldFrame>
      </Surface>
      {!account && (
        <RowGroup>
          <ToggleRow
            title={t('office.accounts.inviteNow')}
            subtitle={t('office.invitations.hint')}
            value={sendsInvitation.value}
            onChange={sendsInvitation.onChange}
          />
        </RowGroup>
      )}
    </EditFormLayout>
  );
}

const styles = StyleSheet.create({
  // Two roles a line, or one if the text is large.
  roleCell: { flexGrow: 1, minWidth: '48%' },
});
