import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadow, size, space, usePalette } from '@/theme';

import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Buttons in a column, which stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ isOpen, onClose, title, subtitle, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const flingDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + space.lg }]}
      >
        <Entrance rise={size.actionBar} style={styles.panel}>
          <YStack
            onAccessibilityEscape={onClose}
            flexShrink={1}
            paddingBottom={Math.max(insets.bottom, space.lg)}
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
            backgroundColor="$background"
            boxShadow={shadow.actionBar}
          >
            <GestureDetector gesture={flingDown}>
              <XStack
                collapsable={false}
                padding="$lg"
                paddingTop="$xl"
                paddingBottom="$sm"
                gap="$md"
                alignItems="center"
              >
                <YStack flex={1} gap="$xxs">
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="bodySmall" color="$textSecondary">
                      {subtitle}
                    </Text>
                  ) : null}
                </YStack>
                <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
              </XStack>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <YStack paddingHorizontal="$lg" paddingTop="$md" gap="$sm">
                {footer}
              </YStack>
            ) : null}
          </YStack>
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.lg },
});
