import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '../context/AccountContext';
import { openSection, type HomeSection } from '../navigation/destinations';
import { canOpenSection, CONTENT_SECTIONS } from '../rules/roles';
import { sectionStyles } from '../theme/sections';
import { spacing } from '../theme/tokens';
import { CountBubble, IconTile, Surface, Tappable, Typography } from './ui';

const SECTIONS: HomeSection[] = [...CONTENT_SECTIONS, 'map'];

const MIN_FIVE_COLUMN_WIDTH = 360;

/** One tile for each section that the user's role may open. */
export function SectionTiles({ unreadCounts = {} }: { unreadCounts?: Record<string, number> }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const sections = SECTIONS.filter((section) => canOpenSection(role, section));
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = width < MIN_FIVE_COLUMN_WIDTH || fontScale > 1.1 ? 4 : 5;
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
            onPress={() => openSection(section)}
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
