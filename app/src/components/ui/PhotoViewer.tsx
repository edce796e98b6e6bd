import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Photo } from './Photo';
import { UnavailablePhoto } from './UnavailablePhoto';

const MAX_ZOOM = 4;

function ZoomablePhoto({ url, label }: { url: string; label: string }) {
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange((event) => {
    zoom.set(clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM));
  });
  const pan = Gesture.Pan().onChange((event) => {
    if (zoom.get() === 1) return;
    offset.set({ x: offset.get().x + event.changeX, y: offset.get().y + event.changeY });
  });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = zoom.get() === 1 ? { x: 0, y: 0 } : offset.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
        <Photo
          url={url}
          alt={label}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          fallback={<UnavailablePhoto color="$onArtwork" />}
        />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  /** The viewer is open while this is not null. */
  url: string | null;
  onClose: () => void;
}

export function PhotoViewer({ url, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['ui', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <Overlay isOpen={url !== null} onClose={onClose} label={t('photo.view')}>
      <YStack flex={1} backgroundColor="$scrim">
        {url !== null && <ZoomablePhoto url={url} label={t('photo.view')} />}
        <YStack position="absolute" top={insets.top + space.sm} left="$lg">
          <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
        </YStack>
      </YStack>
    </Overlay>
  );
}
