import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyAlpha, space, usePalette, type heroHeight } from '@/theme';

import { Photo, type PhotoSource } from './Photo';
import { useHeroHeight } from './useHeroHeight';

const TOP_SCRIM_HEIGHT = 88;
/** An uploaded photo can be brighter than the artwork, so its scrim is darker. */
const CAPTION_SCRIM_ALPHA = { artwork: 0.6, photo: 0.68 };

export interface HeroProps extends PhotoSource {
  height?: keyof typeof heroHeight;
  leading?: ReactNode;
  trailing?: ReactNode;
  isRounded?: boolean;
  /** The caption, in `$onArtwork`, over the bottom scrim. */
  children?: ReactNode;
}

export function Hero({
  url,
  artwork,
  height = 'detail',
  leading,
  trailing,
  isRounded = true,
  children,
}: HeroProps) {
  const insets = useSafeAreaInsets();
  const minHeight = useHeroHeight(height);
  const { scrim } = usePalette();
  const cornerRadius = isRounded ? '$sheet' : '$none';
  const captionScrim = applyAlpha(scrim, CAPTION_SCRIM_ALPHA[url ? 'photo' : 'artwork']);

  return (
    <YStack
      minHeight={minHeight}
      paddingTop={insets.top}
      justifyContent="space-between"
      overflow="hidden"
      borderBottomLeftRadius={cornerRadius}
      borderBottomRightRadius={cornerRadius}
      backgroundColor="$primaryStrong"
    >
      <Photo url={url} artwork={artwork} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[applyAlpha(scrim, 0.6), applyAlpha(scrim, 0.42), applyAlpha(scrim, 0)]}
        locations={[0, 0.45, 1]}
        style={styles.topScrim}
      />
      <XStack minHeight="$header" paddingHorizontal="$lg" gap="$sm" alignItems="center">
        {leading}
        <YStack flex={1} />
        {trailing}
      </XStack>
      {children ? (
        <YStack>
          <LinearGradient
            colors={[applyAlpha(scrim, 0), captionScrim]}
            style={styles.captionFade}
          />
          <LinearGradient colors={[captionScrim, applyAlpha(scrim, 0.72)]} style={styles.caption}>
            {children}
          </LinearGradient>
        </YStack>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  topScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: TOP_SCRIM_HEIGHT },
  captionFade: { height: space.xxxl },
  caption: { paddingHorizontal: space.xl, paddingBottom: space.lg },
});
