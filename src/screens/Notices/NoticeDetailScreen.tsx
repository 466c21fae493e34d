import { useTranslation } from 'react-i18next';

import { openExternalUrl } from '../../components/externalUrl';
import { ReceiptPanel } from '../../components/receipts/ReceiptPanel';
import {
  Column,
  Row,
  ScrollLayout,
  Separator,
  Surface,
  Tag,
  Typography,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { useRecordOpening } from '../../hooks/useReadState';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import type { ScreenProps } from '../../navigation/stack';
import { normalizeUrl, segmentByUrls } from '../../rules/links';
import type { Notice } from '../../services/notices';
import { NoticeIcon } from './NoticeIcon';
import { NoticeMenuButton } from './NoticeMenuButton';
import { useNotice } from './queries';

export function NoticeDetailScreen({ route }: ScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const target = { targetType: 'notice', targetId: route.params.noticeId } as const;
  const query = useNotice(target.targetId);
  const notice = query.data;
  useRecordOpening(notice && target);
  return (
    <ScrollLayout
      title={t('notices.detailTitle')}
      trailing={notice && role === 'admin' && <NoticeMenuButton notice={notice} />}
      query={query}>
      {notice && (
        <>
          <NoticeArticle notice={notice} />
          <ReceiptPanel target={target} isUrgent={notice.urgent} />
        </>
      )}
    </ScrollLayout>
  );
}

function NoticeArticle({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  return (
    <Surface>
      <Row gap="md">
        <NoticeIcon notice={notice} />
        <Column fill gap="xxs">
          <Typography variant="label">{notice.sessionName ?? t('notices.allSessions')}</Typography>
          <Typography variant="small" color="muted">
            {joinDetails(formatDayAndTime(notice.createdAt), notice.editedAt && t('common.edited'))}
          </Typography>
        </Column>
      </Row>
      <Typography selectable role="heading" variant="heading" color="navy">
        {notice.title}
      </Typography>
      {(notice.urgent || notice.pinned) && (
        <Row>
          {notice.urgent && <Tag tone="red" label={t('common.urgent')} />}
          {notice.pinned && <Tag tone="navy" label={t('notices.pinned')} />}
        </Row>
      )}
      <Separator />
      <NoticeBody body={notice.body} />
    </Surface>
  );
}

function NoticeBody({ body }: { body: string }) {
  const { t } = useTranslation();
  return (
    <Typography selectable variant="post">
      {segmentByUrls(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Typography
            key={index}
            role="link"
            variant="post"
            color="blue"
            onPress={() => openExternalUrl(normalizeUrl(text), t('notices.linkFailed'))}
            style={{ textDecorationLine: 'underline' }}>
            {text}
          </Typography>
        ) : (
          text
        )
      )}
    </Typography>
  );
}
