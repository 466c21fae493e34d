import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '../../components/feedback';
import { FileRow } from '../../components/media/FileRow';
import { IconAction, IconTile, showMenu } from '../../components/ui';
import { getServerNow } from '../../context/account';
import { useCurrentUser } from '../../context/AccountContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isWithinEditWindow } from '../../rules/editWindow';
import type { StudentDocument } from '../../services/documents';
import { describeOrigin } from './describeOrigin';
import { DOCUMENT_ICONS } from './documentTypes';
import { useDocumentFile } from './useDocumentFile';

interface DocumentRowProps {
  document: StudentDocument;
  isReadOnly: boolean;
  onRemove: () => void;
}

export function DocumentRow({ document, isReadOnly, onRemove }: DocumentRowProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isNarrow = useIsNarrow();
  const { file, isStored, openDocument, shareDocument, downloadDocument } =
    useDocumentFile(document);

  function openMenu() {
    const isOwnAndRecent =
      document.uploadedBy === user.id && isWithinEditWindow(document.createdAt, getServerNow());
    const isRemovable = !isReadOnly && (user.role === 'admin' || isOwnAndRecent);
    showMenu(document.title, [
      !isStored && {
        label: t('documents.download'),
        detail: t('documents.downloadHint'),
        icon: 'download',
        onSelect: downloadDocument,
      },
      { label: t('documents.share'), icon: 'share', onSelect: shareDocument },
      isRemovable && {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        onSelect: () =>
          confirmDeletion(t('documents.deleteTitle'), t('documents.deleteHint'), onRemove),
      },
    ]);
  }

  return (
    <FileRow
      file={file}
      title={document.title}
      detail={describeOrigin(document)}
      byteCount={isNarrow ? undefined : document.byteCount}
      leading={<IconTile icon={DOCUMENT_ICONS[document.type]} tone="navy" />}
      onPress={openDocument}
      action={
        <IconAction
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('documents.menu', { title: document.title })}
          onPress={openMenu}
        />
      }
    />
  );
}
