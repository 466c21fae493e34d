import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectStudent } from '../context/account';
import { useCurrentUser } from '../context/AccountContext';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { openSection, type HomeSection } from '../navigation/destinations';
import { canOpenSection, CONTENT_SECTIONS } from '../rules/roles';
import { sectionStyles } from '../theme/sections';
import { spacing } from '../theme/tokens';
import { CountBubble, IconTile, Surface, Tappable, Typography } from './ui';

const SECTIONS: HomeSection[] = [...CONTENT_SECTIONS, 'map'];

interface SectionTilesProps {
  unreadCounts?: Record<string, number>;
  /** The child to select when a section is opened. */
  studentId?: string;
}

/** One tile for each section that the user's role may open. */
export function SectionTiles({ unreadCounts = {}, studentId }: SectionTilesProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const sections = SECTIONS.filter((section) => canOpenSection(role, section));
  const maxColumnCount = useIsNarrow() ? 4 : 5;
  const columnCount = Math.min(Math.ceil(sections.length / 2), maxColumnCount);
  return (
    <Surface style={styles.grid}>
      {sections.map((section) => {
        const name = t(`common.sections.${section}`);
        const count = unreadCounts[section] ?? 0;
        return (
          <Tappable
            key={section}
            aria-label={count > 0 ? t('common.unreadLabel', { name, count }) : name}
            onPress={() => {
              if (studentId) selectStudent(studentId);
              openSection(section);
            }}
            style={[styles.tile, { width: `${100 / columnCount}%` }]}>
            <View>
              <IconTile {...sectionStyles[section]} size={46} />
              <CountBubble count={count} />
            </View>
            <Typography variant="caption" align="center" maxFontSizeMultiplier={1.3}>
              {name}
            </Typography>
          </Tappable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  tile: { alignItems: 'center', gap: spacing.sm },
});
