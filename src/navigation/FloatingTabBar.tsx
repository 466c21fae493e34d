import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CountBubble, Glyph, Tappable, Typography } from '../components/ui';
import { useIsNarrow } from '../hooks/useIsNarrow';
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

/** Fades out the content that scrolls between the tab bar and the edge of the screen. */
function EdgeFade({ height }: { height: number }) {
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.fade}>
      <Defs>
        <LinearGradient id="edge-fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.page} stopOpacity={0} />
          <Stop offset="0.6" stopColor={palette.page} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#edge-fade)" />
    </Svg>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const sideMargin = useIsNarrow() ? spacing.xs : spacing.lg;
  const bottom = Math.max(insets.bottom, spacing.lg);
  return (
    <>
      <EdgeFade height={bottom + sizes.tabBar} />
      <View style={[styles.shadow, { bottom, left: sideMargin, right: sideMargin }]}>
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
                    navigation.emit({
                      type: 'tabPress',
                      target: route.key,
                      canPreventDefault: true,
                    });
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
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  shadow: {
    position: 'absolute',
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
