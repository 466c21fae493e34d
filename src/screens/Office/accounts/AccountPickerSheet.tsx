import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  ActionButton,
  EmptyPlaceholder,
  ModalSheet,
  QueryFallback,
  SearchField,
  SkeletonRows,
} from '../../../components/ui';
import type { AccountFilter, AccountSummary } from '../../../services/users';
import { useAccountList, useSearchText } from '../queries';
import { AccountRow, describeAccount } from './AccountRow';

interface AccountPickerSheetProps {
  title: string;
  filter: AccountFilter;
  isEligible?: (account: AccountSummary) => boolean;
  onPick: (account: AccountSummary) => void;
  /** Offers a new account, for someone who is not in the list. */
  onCreate?: () => void;
  onClose: () => void;
}

/** Searches for one account. Mount it when the choice starts, and unmount it in `onClose`. */
export function AccountPickerSheet(props: AccountPickerSheetProps) {
  const { title, filter, isEligible = () => true, onPick, onCreate, onClose } = props;
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const { query, items } = useAccountList({ ...filter, search });

  const footer = onCreate && (
    <ActionButton
      variant="secondary"
      icon="add"
      label={t('office.accounts.new')}
      onPress={() => {
        onClose();
        onCreate();
      }}
    />
  );
  const emptyState = query.data ? (
    <EmptyPlaceholder
      icon="search"
      title={t('common.noResults')}
      hint={search ? t('common.noResultsHint') : t('office.accounts.noneToChoose')}
    />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRows />} />
  );

  return (
    <ModalSheet isOpen hasOwnScrolling title={title} onClose={onClose} footer={footer}>
      <SearchField
        isOnCard
        value={text}
        onChange={setText}
        placeholder={t('office.accounts.searchHint')}
      />
      <FlatList
        data={items.filter(isEligible)}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
        ListEmptyComponent={emptyState}
        renderItem={({ item: account }) => (
          <AccountRow
            account={account}
            detail={describeAccount(account)}
            onPress={() => {
              onClose();
              onPick(account);
            }}
          />
        )}
      />
    </ModalSheet>
  );
}
