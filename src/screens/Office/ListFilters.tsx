import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  IconAction,
  MessageBanner,
  Row,
  SearchField,
  type EmptyPlaceholderProps,
} from '../../components/ui';
import { i18n } from '../../locales';
import { useSessionList, type useSearchText } from './queries';
import { showSessionMenu } from './sessions/SessionRow';

export function buildNoResultsState(): EmptyPlaceholderProps {
  return {
    icon: 'search',
    title: i18n.t('common.noResults'),
    hint: i18n.t('common.noResultsHint'),
  };
}

/** Names a filter that hides rows, and clears it. */
export function FilterBanner({ label, onClear }: { label: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageBanner
      tone="navy"
      icon="filter"
      message={label}
      action={{ label: t('common.seeAll'), onPress: onClear }}
    />
  );
}

interface ListFiltersProps {
  searchText: ReturnType<typeof useSearchText>;
  placeholder: string;
  sessionId: string | undefined;
  onSessionChange: (sessionId: string | undefined) => void;
  /** The list's own tabs. */
  children: ReactNode;
}

/** The toolbar of the student and account lists: search, session and tabs. */
export function ListFilters(props: ListFiltersProps) {
  const { searchText, placeholder, sessionId, onSessionChange, children } = props;
  const { t } = useTranslation();
  const sessions = useSessionList().items;
  const sessionName = sessions.find(({ id }) => id === sessionId)?.name;
  return (
    <>
      <Row>
        <Column fill>
          <SearchField
            value={searchText.text}
            onChange={searchText.setText}
            placeholder={placeholder}
          />
        </Column>
        {sessions.length > 1 && (
          <IconAction
            icon="filter"
            variant={sessionId ? 'tinted' : 'card'}
            label={t('office.sessions.filter')}
            onPress={() => showSessionMenu(sessions, sessionId, onSessionChange)}
          />
        )}
      </Row>
      {children}
      {sessionId !== undefined && (
        <FilterBanner
          label={sessionName ?? t('office.sessions.one')}
          onClear={() => onSessionChange(undefined)}
        />
      )}
    </>
  );
}
