import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBubble, Glyph, Tappable, Typography } from '../components/ui';
import { useUnreadCount } from '../hooks/useReadState';
import { floatingShadow, palette, radii, sizes, spacing, tones } from '../theme/tokens';
import type { TabParams } from './stack';

const TAB_ICONS = {
  Home: 'home',
  Updates: 'newspaper',
  Questions: 'chatbubbles',
  Alerts: 'notifications',
  Profile: 'person',
} as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <View style={[styles.shadow, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      <BlurView intensity={40} tint="light" style={styles.blur}>
        <View role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => {
            const tab = route.name as keyof TabParams;
            const isSelected = index === state.index;
            const name = t(`common.tabs.${tab}`);
            const count = tab === 'Alerts' ? unreadCount : 0;
            const color = isSelected ? 'navy' : 'muted';
            return (
              <Tappable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                aria-label={count > 0 ? t('common.unreadLabel', { name, count }) : name}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(route.name, route.params);
                }}
                style={[styles.tab, isSelected && styles.selected]}>
                <View style={styles.icon}>
                  <Glyph
                    name={isSelected ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
                    size={22}
                    color={palette[color]}
                  />
                  <CountBubble count={count} />
                </View>
                <Typography
                  variant="caption"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}>
                  {name}
                </Typography>
              </Tappable>
            );
          })}
        </View>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.pill,
    ...floatingShadow,
  },
  blur: { borderRadius: radii.pill, overflow: 'hidden' },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs + spacing.xxs,
    backgroundColor: palette.glass,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.pill,
  },
  icon: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: tones.navy.tint },
});
