import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, IconAction, RowGroup } from '../../../components/ui';
import type { LinkChange } from '../../../services/enrollment';
import type { Student } from '../../../services/students';
import type { AccountSummary } from '../../../services/users';
import { AccountPickerSheet } from '../accounts/AccountPickerSheet';
import { AccountRow } from '../accounts/AccountRow';
import { AddLinkRow } from '../AddLinkRow';
import { useLinkChange } from '../useLinkChange';
import { getMembers, type MemberKind } from './members';

/** A student's parents or teachers, with the controls that change them. */
export function MemberGroup({ student, kind }: { student: Student; kind: MemberKind }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const { confirmLinkChange, isPending } = useLinkChange();
  const members = getMembers(student, kind);
  const changeMember = (change: LinkChange, account: AccountSummary) =>
    confirmLinkChange({ change, account, studentIds: [student.id] }, student);

  return (
    <>
      <GroupHeading title={t(`office.accounts.groups.${kind}`)} />
      <RowGroup>
        {members.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            detail={kind === 'teacher' ? t(`common.roles.${account.role}`) : undefined}
            onPress={() => navigate('OfficeAccount', { accountId: account.id })}
            action={
              <IconAction
                variant="plain"
                icon="remove-circle-outline"
                label={t(`office.links.${kind}.removeLabel`, { name: account.displayName })}
                onPress={() => changeMember('remove', account)}
              />
            }
          />
        ))}
        <AddLinkRow
          label={t(`office.links.${kind}.addMember`)}
          hint={members.length === 0 ? t(`office.links.${kind}.noneHint`) : undefined}
          isBusy={isPending}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <AccountPickerSheet
          title={t(`office.links.${kind}.addMember`)}
          filter={{ role: kind, status: 'active' }}
          isEligible={(account) => !members.some(({ id }) => id === account.id)}
          onPick={(account) => changeMember('add', account)}
          onCreate={() =>
            navigate('OfficeAccountForm', {
              role: kind === 'parent' ? 'parent' : 'korean_teacher',
              linkedStudentId: student.id,
            })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
