import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { ActionButton, CardFallback, IconAction, Surface, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import type { HealthNote } from '../../services/healthNotes';
import { sectionStyles } from '../../theme/sections';
import { CardHeading } from './CardHeading';
import { HealthNoteSheet } from './HealthNoteSheet';
import { HealthNoteText } from './HealthNoteText';

interface HealthNoteCardProps {
  query: UseQueryResult<HealthNote>;
  isEnded: boolean;
}

export function HealthNoteCard({ query, isEnded }: HealthNoteCardProps) {
  const { t } = useTranslation();
  const isParent = useCurrentUser().role === 'parent';
  const [isEditing, setIsEditing] = useState(false);
  const note = query.data;
  const startEditing = () => setIsEditing(true);

  function renderNote(loadedNote: HealthNote) {
    if (loadedNote.lastEdit) return <HealthNoteText note={loadedNote} />;
    if (!loadedNote.canEdit)
      return <Typography color="muted">{t('child.health.emptyForReader')}</Typography>;
    return (
      <>
        <Typography color="muted">{t('child.health.emptyForEditor')}</Typography>
        <ActionButton
          isCompact
          variant="secondary"
          icon="pencil"
          label={t('child.health.write')}
          onPress={startEditing}
        />
      </>
    );
  }

  const editButton = note?.canEdit && note.lastEdit && (
    <IconAction
      variant="tinted"
      icon="pencil"
      label={t('child.health.edit')}
      onPress={startEditing}
    />
  );
  return (
    <Surface>
      <CardHeading
        {...sectionStyles.health}
        title={t('common.sections.health')}
        trailing={editButton}
      />
      {note ? renderNote(note) : <CardFallback query={query} />}
      {isParent && isEnded && <ReadOnlyBanner />}
      {note && isEditing && <HealthNoteSheet note={note} onClose={() => setIsEditing(false)} />}
    </Surface>
  );
}
