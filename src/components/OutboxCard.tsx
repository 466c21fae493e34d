import { useTranslation } from 'react-i18next';

import { useAccount } from '../context/AccountContext';
import { useStudents } from '../hooks/useStudents';
import { i18n } from '../locales';
import { translateErrorCode } from '../locales/errorMessage';
import { formatDayAndTime, joinDetails } from '../locales/format';
import { useIsOffline } from '../offline/connection';
import { discardRejectedItem, retryRejectedItem, type OutboxItem } from '../offline/outbox';
import { sectionStyles } from '../theme/sections';
import { confirmDeletion } from './feedback';
import { formatStudentList } from './formatStudentList';
import { AttachmentGrid } from './media/AttachmentGrid';
import { ActionButton, Column, IconTile, MessageBanner, Row, Surface, Tag, Typography } from './ui';

export function useOutboxStatusText(item: OutboxItem | undefined) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (item?.rejection) return t('common.outbox.failed');
  return isOffline ? t('common.outbox.waiting') : t('common.outbox.sending');
}

function describeItem({ kind, input }: OutboxItem) {
  switch (kind) {
    case 'post':
      return {
        tileProps: sectionStyles[input.kind],
        typeName: i18n.t(`updates.kinds.${input.kind}`),
        studentIds: input.recipients.map(({ studentId }) => studentId),
      };
    case 'thread':
      return {
        tileProps: sectionStyles.questions,
        typeName: i18n.t(`questions.categories.${input.category}`),
        studentIds: [input.studentId],
      };
    case 'comment':
      return {
        tileProps: { icon: 'chatbubble', tone: 'navy' } as const,
        typeName: i18n.t('comments.label'),
        studentIds: [] as string[],
      };
  }
}

/** An unsent item with its children and text. A refused one also shows the reason, Retry and Delete. */
export function OutboxCard({ item }: { item: OutboxItem }) {
  const { rejection } = item;
  return (
    <Surface>
      <OutboxHeader item={item} />
      {item.kind === 'thread' && <Typography variant="label">{item.input.title}</Typography>}
      <Typography selectable variant="post">
        {item.input.body}
      </Typography>
      {item.attachments.length > 0 && <AttachmentGrid attachments={item.attachments} />}
      {rejection && (
        <>
          <MessageBanner message={translateErrorCode(rejection.code, rejection.params)} />
          <RejectedItemActions item={item} />
        </>
      )}
    </Surface>
  );
}

function OutboxHeader({ item }: { item: OutboxItem }) {
  const { clockOffsetMs } = useAccount();
  const statusText = useOutboxStatusText(item);
  const { tileProps, typeName, studentIds } = describeItem(item);
  const students = useStudents().items.filter(({ id }) => studentIds.includes(id));
  const createdAt = new Date(Date.parse(item.createdAt) + clockOffsetMs);
  return (
    <Row gap="md">
      <IconTile {...tileProps} size={40} />
      <Column fill gap="xxs">
        <Row wrap gap="xs">
          <Typography variant="label">{typeName}</Typography>
          <Tag
            tone={item.rejection ? 'red' : 'amber'}
            icon={item.rejection ? 'alert-circle' : 'time'}
            label={statusText}
          />
        </Row>
        <Typography variant="small" color="muted">
          {joinDetails(formatStudentList(students), formatDayAndTime(createdAt))}
        </Typography>
      </Column>
    </Row>
  );
}

function RejectedItemActions({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const confirmDiscard = () =>
    confirmDeletion(t('common.outbox.discardTitle'), undefined, () => discardRejectedItem(item));
  return (
    <Row>
      <ActionButton
        isCompact
        variant="danger"
        label={t('common.delete')}
        onPress={confirmDiscard}
        style={{ flex: 1 }}
      />
      <ActionButton
        isCompact
        variant="secondary"
        label={t('common.retry')}
        onPress={() => retryRejectedItem(item)}
        style={{ flex: 1 }}
      />
    </Row>
  );
}
