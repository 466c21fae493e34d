import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentGrid } from '../../components/media/AttachmentGrid';
import type { AttachmentDraft } from '../../components/media/useAttachmentDraft';
import {
  ActionButton,
  FieldFrame,
  Glyph,
  Row,
  Surface,
  Tappable,
  Typography,
  type IconName,
} from '../../components/ui';
import { extractGivenName, formatStudentName } from '../../locales/names';
import type { Attachment } from '../../offline/attachments';
import { isPhotoRestricted, type PhotoTags } from '../../rules/photoTags';
import type { Student } from '../../services/students';
import { palette, sizes, spacing } from '../../theme/tokens';
import { MAX_BATCH_SIZE } from './photoForms';
import { useSessionStudents } from './queries';
import { SelectionMark } from './SelectionMark';
import type { Selection } from './useSelection';

interface UploadPhotosCardProps {
  sessionId: string;
  images: AttachmentDraft;
  tags: PhotoTags;
  selection: Selection<Attachment>;
  isLocked: boolean;
  onAdd: (() => void) | undefined;
  onTag: (photo: Attachment) => void;
}

/** The photos of an upload, each with its progress and its tags. */
export function UploadPhotosCard(props: UploadPhotosCardProps) {
  const { sessionId, images, tags, selection, isLocked, onAdd, onTag } = props;
  const { t } = useTranslation();
  const students = useSessionStudents(sessionId);
  const { attachments } = images;
  const isEditable = !isLocked && !selection.isActive;

  function renderControls(photo: Attachment, number: number) {
    const isSelected = selection.includesAll([photo]);
    return (
      <>
        <TagButton
          number={number}
          students={students.filter(({ id }) => tags[photo.id]?.includes(id))}
          disabled={isLocked}
          onPress={() => onTag(photo)}
        />
        {selection.isActive && (
          <Tappable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('media.photoNumber', { number, count: attachments.length })}
            onPress={() => selection.toggleItems([photo])}
            style={StyleSheet.absoluteFill}>
            <SelectionMark isSelected={isSelected} />
          </Tappable>
        )}
      </>
    );
  }

  return (
    <Surface>
      <FieldFrame label={t('media.photos')} counter={`${attachments.length} / ${MAX_BATCH_SIZE}`}>
        {attachments.length > 1 && !isLocked && (
          <SelectionActions selection={selection} photos={attachments} />
        )}
        <AttachmentGrid
          attachments={attachments}
          isAdding={images.isPicking}
          onAdd={isEditable ? onAdd : undefined}
          onRemove={isEditable ? images.removeAttachment : undefined}
          onRetry={images.startUpload}
          renderControls={renderControls}
        />
      </FieldFrame>
      <Surface variant="inset" style={{ gap: spacing.sm }}>
        <VisibilityRule icon="lock-closed" text={t('gallery.tags.restrictedRule')} />
        <VisibilityRule icon="people" text={t('gallery.tags.unrestrictedRule')} />
      </Surface>
    </Surface>
  );
}

function VisibilityRule({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Glyph name={icon} size={16} color={icon === 'people' ? palette.navy : palette.amber} />
      <Typography variant="small" style={{ flex: 1 }}>
        {text}
      </Typography>
    </Row>
  );
}

function SelectionActions(props: { selection: Selection<Attachment>; photos: Attachment[] }) {
  const { selection, photos } = props;
  const { t } = useTranslation();
  if (!selection.isActive) {
    return (
      <ActionButton
        isCompact
        variant="secondary"
        icon="pricetags-outline"
        label={t('gallery.tags.tagSeveral')}
        onPress={selection.start}
      />
    );
  }
  return (
    <Row spread>
      <ActionButton
        variant="text"
        label={
          selection.includesAll(photos)
            ? t('common.students.clearAll')
            : t('common.students.selectAll')
        }
        onPress={() => selection.toggleItems(photos)}
      />
      <ActionButton variant="quiet" label={t('common.cancel')} onPress={selection.end} />
    </Row>
  );
}

interface TagButtonProps {
  number: number;
  students: Student[];
  disabled: boolean;
  onPress: () => void;
}

function TagButton({ number, students, disabled, onPress }: TagButtonProps) {
  const { t } = useTranslation();
  const [firstName, ...otherNames] = students.map(formatStudentName);
  const names = students.map(formatStudentName).join(', ') || t('gallery.tags.none');
  const isRestricted = isPhotoRestricted(students);
  const taggedIcon = isRestricted ? 'lock-closed' : 'people';
  const taggedColor = isRestricted ? 'amber' : 'navy';
  const color = firstName ? taggedColor : 'brand';
  return (
    <Tappable
      aria-label={t('gallery.tags.buttonLabel', { number, names })}
      disabled={disabled}
      onPress={onPress}
      style={styles.tagButton}>
      <Glyph name={firstName ? taggedIcon : 'add'} size={14} color={palette[color]} />
      <Typography variant="smallLabel" color={color} numberOfLines={1} style={{ flexShrink: 1 }}>
        {firstName ? extractGivenName(firstName) : t('gallery.tags.add')}
      </Typography>
      {otherNames.length > 0 && (
        <Typography variant="smallLabel" color={color}>{`+${otherNames.length}`}</Typography>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tagButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
