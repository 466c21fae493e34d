import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorLine } from '../../components/AuthorLine';
import { TranslationNote } from '../../components/TranslationNote';
import { Column, Row, StarRating, Tag, Typography } from '../../components/ui';
import { useCurrentUser } from '../../context/AccountContext';
import { formatDayAndTime, joinDetails } from '../../locales/format';
import { formatStudentName } from '../../locales/names';
import type { Update } from '../../services/updates';
import { spacing } from '../../theme/tokens';
import { SKILLS, WELLBEING_ASPECTS } from './structuredFields';

const PREVIEW_LINE_COUNT = 8;

/** An update without its images. A preview shortens long text. */
export function UpdateContentView({ update, isPreview }: { update: Update; isPreview?: boolean }) {
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role !== 'parent';
  const detail = joinDetails(
    isStaff && formatStudentName(update.student),
    formatDayAndTime(update.createdAt),
    update.editedAt && t('common.edited')
  );
  const maxLineCount = isPreview ? PREVIEW_LINE_COUNT : undefined;
  const ratedSkills = SKILLS.filter((skill) => update.ratings[skill] !== undefined);
  const chips = WELLBEING_ASPECTS.flatMap(({ aspect, icon, tone }) => {
    const level = update.wellbeing[aspect];
    if (!level) return [];
    const isPoor = level === 'poor';
    return (
      <Tag
        key={aspect}
        icon={isPoor && aspect === 'mood' ? 'sad' : icon}
        tone={isPoor ? 'red' : tone}
        label={t(`updates.wellbeing.${aspect}.${level}`)}
      />
    );
  });

  return (
    <Column gap="md">
      <AuthorLine author={update.author} detail={detail} />
      {update.urgent && (
        <Row>
          <Tag tone="red" icon="alert-circle" label={t('common.urgent')} />
        </Row>
      )}
      <Typography variant="post" selectable={!isPreview} numberOfLines={maxLineCount}>
        {update.body}
      </Typography>
      {update.translation !== undefined && (
        <TranslationNote text={update.translation} maxLineCount={maxLineCount} />
      )}
      {chips.length > 0 && <Row wrap>{chips}</Row>}
      {ratedSkills.length > 0 && (
        <Row wrap style={styles.ratings}>
          {ratedSkills.map((skill) => (
            <Row key={skill} style={styles.rating}>
              <Typography variant="smallLabel" color="muted" style={styles.skillName}>
                {t(`updates.skills.${skill}`)}
              </Typography>
              <StarRating label={t(`updates.skills.${skill}`)} value={update.ratings[skill]} />
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ratings: { columnGap: spacing.lg, rowGap: spacing.xs },
  rating: { minWidth: 148 },
  skillName: { minWidth: 58 },
});
