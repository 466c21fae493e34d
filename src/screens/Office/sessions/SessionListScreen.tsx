import { useTranslation } from 'react-i18next';

import { FloatingButton, ListLayout, PagedList, SearchField } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/stack';
import { buildNoResultsState } from '../ListFilters';
import { useSearchText, useSessionList } from '../queries';
import { SessionRow } from './SessionRow';

export function SessionListScreen({ navigation }: ScreenProps<'OfficeSessions'>) {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const { query, items } = useSessionList(search);
  return (
    <ListLayout
      title={t('office.sessions.title')}
      query={query}
      toolbar={
        <SearchField value={text} onChange={setText} placeholder={t('office.sessions.name')} />
      }
      overlays={
        <FloatingButton
          label={t('office.sessions.new')}
          onPress={() => navigation.navigate('OfficeSessionForm', {})}
        />
      }>
      <PagedList
        variant="rows"
        query={query}
        items={items}
        renderItem={(session) => <SessionRow session={session} />}
        empty={
          search
            ? buildNoResultsState()
            : {
                icon: 'calendar',
                tone: 'blue',
                title: t('office.sessions.emptyTitle'),
                hint: t('office.sessions.emptyHint'),
              }
        }
      />
    </ListLayout>
  );
}
