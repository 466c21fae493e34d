import { useTranslation } from 'react-i18next';

import { Column, Surface, Typography } from '../../components/ui';
import { formatAge, joinDetails } from '../../locales/format';
import { formatAuthorName } from '../../locales/names';
import type { HealthNote } from '../../services/healthNotes';

export const HEALTH_FIELDS = ['allergies', 'medication'] as const;

/** The stored text of a note, with its last editor. */
export function HealthNoteText({ note }: { note: HealthNote }) {
  const { t } = useTranslation();
  const { lastEdit } = note;
  return (
    <Column gap="sm">
      {HEALTH_FIELDS.map((field) => (
        <Surface key={field} variant="inset">
          <Typography variant="smallLabel" color={note[field] ? 'red' : 'muted'}>
            {t(`child.health.${field}`)}
          </Typography>
          <Typography selectable variant="post" color={note[field] ? 'text' : 'muted'}>
            {note[field] || t('child.health.blank')}
          </Typography>
        </Surface>
      ))}
      {lastEdit && (
        <Typography variant="small" color="muted">
          {joinDetails(
            t('child.health.editedBy', { name: formatAuthorName(lastEdit.author) }),
            formatAge(lastEdit.editedAt)
          )}
        </Typography>
      )}
    </Column>
  );
}
