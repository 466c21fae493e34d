import { useTranslation } from 'react-i18next';

import { FloatingButton, ListLayout, PagedList, SegmentedControl } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/stack';
import type { Role } from '../../../services/account';
import type { AccountFilter } from '../../../services/users';
import { buildNoResultsState, ListFilters } from '../ListFilters';
import { useAccountList, useSearchText } from '../queries';
import { AccountRow, describeAccount } from './AccountRow';

const GROUPS = {
  all: { filter: {}, newRole: 'parent' },
  neverSignedIn: { filter: { neverSignedIn: true }, newRole: 'parent' },
  teacher: { filter: { role: 'teacher' }, newRole: 'korean_teacher' },
  parent: { filter: { role: 'parent' }, newRole: 'parent' },
  admin: { filter: { role: 'admin' }, newRole: 'admin' },
  deactivated: { filter: { status: 'deactivated' }, newRole: 'parent' },
} satisfies Record<string, { filter: AccountFilter; newRole: Role }>;

export type AccountGroup = keyof typeof GROUPS;

export function AccountListScreen({ route, navigation }: ScreenProps<'OfficeAccounts'>) {
  const { t } = useTranslation();
  const { group = 'all', sessionId } = route.params;
  const { filter, newRole } = GROUPS[group];
  const searchText = useSearchText();
  const { search } = searchText;
  const { query, items } = useAccountList({ ...filter, sessionId, search });
  const groupOptions = (Object.keys(GROUPS) as AccountGroup[]).map((value) => ({
    value,
    label: t(`office.accounts.groups.${value}`),
  }));

  return (
    <ListLayout
      title={t('office.accounts.title')}
      query={query}
      toolbar={
        <ListFilters
          searchText={searchText}
          placeholder={t('office.accounts.searchHint')}
          sessionId={sessionId}
          onSessionChange={(id) => navigation.setParams({ sessionId: id })}>
          <SegmentedControl
            isFullWidth
            options={groupOptions}
            value={group}
            onChange={(value) => navigation.setParams({ group: value })}
          />
        </ListFilters>
      }
      overlays={
        <FloatingButton
          label={t('office.accounts.new')}
          onPress={() => navigation.navigate('OfficeAccountForm', { role: newRole })}
        />
      }>
      <PagedList
        key={`${group}:${sessionId}`}
        variant="rows"
        query={query}
        items={items}
        renderItem={(account) => (
          <AccountRow
            account={account}
            detail={describeAccount(account)}
            onPress={() => navigation.navigate('OfficeAccount', { accountId: account.id })}
          />
        )}
        empty={
          search
            ? buildNoResultsState()
            : {
                icon: 'people',
                tone: 'green',
                title: t('office.accounts.emptyTitle'),
                hint: t(`office.accounts.emptyHints.${group}`),
              }
        }
      />
    </ListLayout>
  );
}
