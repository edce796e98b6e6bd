import { XStack, YStack } from '@tamagui/stacks';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/services/api/errors';
import { getHitSlop, shadow, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTabBarOffset } from './useBottomClearance';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;

const ICONS = { success: 'check-circle', error: 'error', info: 'info' } satisfies Record<
  string,
  IconName
>;

interface ToastOptions {
  message: string;
  title?: string;
  type?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

let latestToast: ToastShowParams = {};

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  latestToast = {
    type: 'notice',
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  };
  Toast.show(latestToast);
}

export function showErrorToast(error: unknown): void {
  showToast({ type: 'error', message: getErrorMessage(error) });
}

function ToastCard({ message, title, type = 'success', action }: ToastOptions) {
  return (
    <YStack width="100%" paddingHorizontal="$lg">
      <XStack
        role="alert"
        minHeight="$controlLarge"
        paddingHorizontal="$lg"
        paddingVertical="$sm"
        gap="$md"
        alignItems="center"
        borderRadius="$tile"
        backgroundColor="$inverseSurface"
        boxShadow={shadow.tabBar}
      >
        <Icon
          name={ICONS[type]}
          color={type === 'error' ? '$onInverseSurface' : '$inverseAccent'}
        />
        <YStack flex={1}>
          {title ? (
            <Text variant="rowTitle" color="$onInverseSurface">
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'label' : 'value'} color="$onInverseSurface">
            {message}
          </Text>
        </YStack>
        {action && (
          <PressableScale
            hitSlop={getHitSlop(size.count)}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          >
            <Text variant="rowTitle" color="$inverseAccent">
              {action.label}
            </Text>
          </PressableScale>
        )}
      </XStack>
    </YStack>
  );
}

const toastConfig: ToastConfig = {
  notice: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
};

/** Mount it last in the app's root. A toast shows within reach of the thumb, above the tab bar. */
export function ToastHost() {
  const bottomOffset = useTabBarOffset() + size.tabBar + space.md;
  // The library's `avoidKeyboard` works only on iOS, and an edge-to-edge window does not resize.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View testID="toast-area" style={[styles.area, { bottom: keyboardHeight }]}>
      <Toast
        config={toastConfig}
        type="notice"
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </View>
  );
}

/** Shows toasts over a modal, clear of its buttons. A toast that outlasts it moves to the next host. */
export function ModalToastHost() {
  const insets = useSafeAreaInsets();
  const isShowingRef = useRef(false);

  useEffect(
    () => () => {
      if (isShowingRef.current) Toast.show(latestToast);
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      type="notice"
      topOffset={insets.top + space.sm}
      onShow={() => (isShowingRef.current = true)}
      onHide={() => (isShowingRef.current = false)}
    />
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
