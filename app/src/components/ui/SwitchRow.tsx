import { XStack, YStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateTo, duration, opacity, size, space } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';

const TRACK_WIDTH = size.controlLarge;
const THUMB_SIZE = size.badge;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * space.xs;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const offset = useSharedValue(isOn ? THUMB_TRAVEL : 0);
  useEffect(() => {
    offset.set(animateTo(isOn ? THUMB_TRAVEL : 0, duration.fast));
  }, [offset, isOn]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <XStack
      width={TRACK_WIDTH}
      padding="$xs"
      borderRadius="$pill"
      backgroundColor={isOn ? '$primary' : '$outline'}
    >
      <Animated.View style={animatedStyle}>
        <YStack
          width={THUMB_SIZE}
          height={THUMB_SIZE}
          borderRadius="$pill"
          backgroundColor="$onPrimary"
        />
      </Animated.View>
    </XStack>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: React.ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its title is its label and its press target. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  return (
    <PressableScale
      role="switch"
      scale="card"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <YStack opacity={disabled ? opacity.disabled : 1}>
        <ListRow {...rowProps} trailing={<SwitchTrack isOn={value} />} />
      </YStack>
    </PressableScale>
  );
}
