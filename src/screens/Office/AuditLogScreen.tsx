import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  IconAction,
  IconTile,
  ListLayout,
  PagedList,
  showMenu,
  SummaryRow,
  Typography,
} from '../../components/ui';
import { formatDay, formatTime, joinDetails } from '../../locales/format';
import type { ScreenProps } from '../../navigation/stack';
import type { AuditEntry } from '../../services/office';
import { AUDIT_ACTIONS, AUDIT_STYLES, isAuditAction, type AuditAction } from './auditActions';
import { FilterBanner } from './ListFilters';
import { useAuditLog } from './queries';

export function AuditLogScreen({ route }: ScreenProps<'OfficeAuditLog'>) {
  const { t } = useTranslation();
  const { recordId } = route.params;
  const [action, setAction] = useState<AuditAction>();
  const { query, items } = useAuditLog({ recordId, action });

  function chooseAction() {
    showMenu(
      t('office.audit.filter'),
      AUDIT_ACTIONS.map((value) => ({
        label: t(`office.audit.actions.${value}`),
        icon: AUDIT_STYLES[value].icon,
        isSelected: value === action,
        onSelect: () => setAction(value),
      }))
    );
  }

  return (
    <ListLayout
      title={recordId ? t('office.audit.history') : t('office.audit.title')}
      trailing={
        <IconAction
          icon="filter"
          variant={action ? 'tinted' : 'card'}
          label={t('office.audit.filter')}
          onPress={chooseAction}
        />
      }
      toolbar={
        action && (
          <FilterBanner
            label={t(`office.audit.actions.${action}`)}
            onClear={() => setAction(undefined)}
          />
        )
      }
      query={query}>
      <PagedList
        key={action}
        variant="rows"
        query={query}
        items={items}
        getGroupTitle={(entry) => formatDay(entry.createdAt)}
        renderItem={(entry) => <AuditRow entry={entry} />}
        empty={{
          icon: 'time',
          title: t('office.audit.emptyTitle'),
          hint: t('office.audit.emptyHint'),
        }}
      />
    </ListLayout>
  );
}

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { action, targetType, targetId, targetName, relatedId, relatedName } = entry;
  const openers: Partial<Record<AuditEntry['targetType'], () => void>> = {
    user: () => navigate('OfficeAccount', { accountId: targetId }),
    student: () => navigate('OfficeStudent', { studentId: targetId }),
    session: () => navigate('OfficeSession', { sessionId: targetId }),
  };
  const isKnown = isAuditAction(action);
  return (
    <SummaryRow
      leading={
        <IconTile
          size={40}
          {...(isKnown ? AUDIT_STYLES[action] : { icon: 'time', tone: 'navy' })}
        />
      }
      title={isKnown ? t(`office.audit.actions.${action}`) : action}
      subtitle={joinDetails(
        targetName ?? t(`office.audit.targets.${targetType}`),
        relatedId !== undefined && (relatedName ?? t('office.audit.deletedRecord'))
      )}
      trailing={
        <Column gap="xxs" align="flex-end" style={{ maxWidth: '30%' }}>
          <Typography variant="smallLabel" color="muted" align="right" numberOfLines={2}>
            {entry.actorName ?? t('common.deletedUser')}
          </Typography>
          <Typography variant="small" color="muted">
            {formatTime(entry.createdAt)}
          </Typography>
        </Column>
      }
      onPress={targetName === undefined ? undefined : openers[targetType]}
    />
  );
}
