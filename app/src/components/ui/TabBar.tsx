import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import {
  applyAlpha,
  borderWidth,
  COMPACT_FONT_SCALE_LIMIT,
  duration,
  iconSize,
  radius,
  shadow,
  size,
  space,
  usePalette,
} from '@/theme';

import { Count } from './Count';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { SlidingHighlight } from './SlidingHighlight';
import { Text } from './Text';
import { useTabBarOffset } from './useBottomClearance';

const BAR_PADDING = 7;

/** Builds the `tabBarIcon` screen option. */
export function createTabIcon(name: IconName) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} size="xl" color={focused ? '$text' : '$textSecondary'} />;
  };
}

/** Reads each screen's `title`, `tabBarIcon` and numeric `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const palette = usePalette();
  const bottomOffset = useTabBarOffset();

  function selectTab(route: (typeof state.routes)[number], isFocused: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <YStack
      position="absolute"
      left={0}
      right={0}
      bottom={0}
      paddingHorizontal="$lg"
      paddingBottom={bottomOffset}
      pointerEvents="box-none"
    >
      <LinearGradient
        colors={[applyAlpha(palette.background, 0), palette.background]}
        locations={[0, 0.5]}
        style={styles.fade}
      />
      <YStack
        height="$tabBar"
        padding={BAR_PADDING}
        borderRadius="$card"
        borderWidth={borderWidth.thin}
        borderColor="$divider"
        backgroundColor="$surface"
        boxShadow={shadow.tabBar}
      >
        <XStack role="tablist" flex={1}>
          <SlidingHighlight
            selectedIndex={state.index}
            itemCount={state.routes.length}
            color="$tabHighlight"
            borderRadius={radius.thumbnail}
            durationMs={duration.tabHighlight}
          />
          {state.routes.map((route, index) => {
            const {
              title = route.name,
              tabBarIcon,
              tabBarBadge,
            } = descriptors[route.key]?.options ?? {};
            const isFocused = index === state.index;
            const badgeCount = Number(tabBarBadge ?? 0);
            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-label={badgeCount > 0 ? `${title}, ${badgeCount}` : title}
                aria-selected={isFocused}
                onPress={() => selectTab(route, isFocused)}
                style={styles.tab}
                flex={1}
              >
                <YStack>
                  {tabBarIcon?.({ focused: isFocused, color: palette.text, size: iconSize.xl })}
                  {badgeCount > 0 && (
                    <XStack
                      position="absolute"
                      top={-space.inline}
                      left={space.lg}
                      padding="$xxs"
                      borderRadius="$pill"
                      backgroundColor={isFocused ? '$tabHighlight' : '$surface'}
                    >
                      <Count count={badgeCount} />
                    </XStack>
                  )}
                </YStack>
                <Text
                  variant={isFocused ? 'tabSelected' : 'tab'}
                  color={isFocused ? '$text' : '$textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  adjustsFontSizeToFit
                >
                  {title}
                </Text>
              </PressableScale>
            );
          })}
        </XStack>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: size.tabBarFade,
    pointerEvents: 'none',
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: space.xxs },
});
