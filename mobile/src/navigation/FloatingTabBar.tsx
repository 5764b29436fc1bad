import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText, Badge, FloatingBar, PressableScale } from '../components/ui';
import { useFloatingBarOffset } from '../hooks/useBottomSpace';
import { useTranslation } from '../locales';
import { createStyles, radius, sizes, spacing } from '../theme';

/** Reads the standard tab options: title, tabBarIcon, tabBarBadge and `tabBarStyle.display`. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useFloatingBarOffset();

  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  if (StyleSheet.flatten(focusedOptions?.tabBarStyle as ViewStyle)?.display === 'none') return null;

  return (
    <FloatingBar bottom={bottom}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const count = Number(tabBarBadge ?? 0);

          function handlePress() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={
                count > 0 ? t('common.tabs.labelWithBadge', { label: title, count }) : title
              }
              aria-selected={isFocused}
              onPress={handlePress}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              <View>
                {tabBarIcon?.({ focused: isFocused, color: '', size: 22 })}
                <View style={styles.badge}>
                  <Badge count={count} />
                </View>
              </View>
              <AppText
                variant="caption"
                color={isFocused ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {title}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </FloatingBar>
  );
}

const useStyles = createStyles((colors) => ({
  tabs: { flexDirection: 'row', height: sizes.tabBar, padding: 6 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.control,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.pill,
  },
  focusedTab: { backgroundColor: colors.primarySoft },
  badge: { position: 'absolute', top: -5, left: 14, flexDirection: 'row', width: 40 },
}));
