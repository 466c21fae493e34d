import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '../locales/errorMessage';
import { useIsOffline } from '../offline/connection';
import { discardRejectedItem, retryRejectedItem, type OutboxItem } from '../offline/outbox';
import { confirmDeletion } from './feedback';
import { AttachmentGrid } from './media/AttachmentGrid';
import { ActionButton, MessageBanner, Row, Surface, Tag, Typography } from './ui';

export function useOutboxStatusText(item: OutboxItem | undefined) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (item?.rejection) return t('common.outbox.failed');
  return isOffline ? t('common.outbox.waiting') : t('common.outbox.sending');
}

/** An unsent item with its text. A refused one also shows the reason, Retry and Delete. */
export function OutboxCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const statusText = useOutboxStatusText(item);
  const { rejection } = item;
  return (
    <Surface>
      <Row spread>
        <Tag
          tone={rejection ? 'red' : 'amber'}
          icon={rejection ? 'alert-circle' : 'time'}
          label={statusText}
        />
        {item.kind === 'post' && (
          <Typography variant="small" color="muted">
            {t('updates.recipientCount', { count: item.input.recipients.length })}
          </Typography>
        )}
      </Row>
      {item.kind === 'thread' && <Typography variant="label">{item.input.title}</Typography>}
      <Typography selectable variant="post">
        {item.input.body}
      </Typography>
      {item.attachments.length > 0 && <AttachmentGrid attachments={item.attachments} />}
      {rejection && (
        <>
          <MessageBanner message={translateErrorCode(rejection.code, rejection.params)} />
          <Row>
            <ActionButton
              isCompact
              variant="secondary"
              label={t('common.retry')}
              onPress={() => retryRejectedItem(item)}
            />
            <ActionButton
              isCompact
              variant="danger"
              label={t('common.delete')}
              onPress={() =>
                confirmDeletion(t('common.outbox.discardTitle'), undefined, () =>
                  discardRejectedItem(item)
                )
              }
            />
          </Row>
        </>
      )}
    </Surface>
  );
}
