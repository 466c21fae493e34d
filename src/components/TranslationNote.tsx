import { useTranslation } from 'react-i18next';

import { i18n } from '../locales';
import { fieldLimits } from '../services/generated/limits';
import { palette } from '../theme/tokens';
import type { TextEdit } from './forms/TextEditSheet';
import { Glyph, Row, Surface, Typography, type MenuOption } from './ui';

/** A teacher's translation, shown under the original text. */
export function TranslationNote({ text, maxLineCount }: { text: string; maxLineCount?: number }) {
  const { t } = useTranslation();
  return (
    <Surface variant="inset">
      <Row gap="xs">
        <Glyph name="language" size={14} color={palette.muted} />
        <Typography variant="caption" color="muted">
          {t('comments.translation')}
        </Typography>
      </Row>
      <Typography numberOfLines={maxLineCount}>{text}</Typography>
    </Surface>
  );
}

/** The menu entry that starts editing the translation of an update or a comment. */
export function buildTranslationOption(
  record: { id: string; body: string; translation?: string },
  saving: Pick<TextEdit, 'save' | 'refreshes'>,
  startEdit: (edit: TextEdit) => void
): MenuOption {
  const title = record.translation
    ? i18n.t('comments.editTranslation')
    : i18n.t('comments.addTranslation');
  const edit: TextEdit = {
    ...saving,
    title,
    draftKey: `translation:${record.id}`,
    label: i18n.t('comments.translation'),
    initialText: record.translation ?? '',
    referenceText: record.body,
    limits: fieldLimits.TranslationInput.translation,
    multiline: true,
  };
  return { label: title, icon: 'language', onSelect: () => startEdit(edit) };
}
