import { XStack, YStack, type YStackProps } from '@tamagui/stacks';
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat } from 'react-native-reanimated';

import {
  animateTo,
  discSize,
  duration,
  opacity,
  space,
  thumbnailSize,
  type ThumbnailSize,
} from '@/theme';

import { Card } from './Card';
import { ListGroup } from './ListGroup';

/** One grey block; a line of text by default. */
export function Skeleton(stackProps: YStackProps) {
  return (
    <YStack
      height={space.lg}
      borderRadius="$thumbnailSmall"
      backgroundColor="$surfaceVariant"
      {...stackProps}
    />
  );
}

/** Pulses the skeleton blocks inside it together. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const groupOpacity = useSharedValue(1);
  useEffect(() => {
    groupOpacity.set(withRepeat(animateTo(opacity.disabled, duration.pulse), -1, true));
  }, [groupOpacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: groupOpacity.get() }));
  return (
    <Animated.View aria-hidden style={[{ gap: space.md }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  /** The size of each row's picture; a disc when left out. */
  thumbnail?: ThumbnailSize;
}

export function ListSkeleton({ rowCount = 5, thumbnail }: ListSkeletonProps) {
  const leadingSize = thumbnail ? thumbnailSize[thumbnail] : discSize.lg;
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding={thumbnail ? '$md' : '$lg'}>
          <XStack gap="$md" alignItems="center">
            <Skeleton
              width={leadingSize}
              height={leadingSize}
              borderRadius={thumbnail ? '$thumbnail' : '$pill'}
            />
            <YStack flex={1} gap="$sm">
              <Skeleton width="55%" />
              <Skeleton width="85%" height={space.md} />
            </YStack>
          </XStack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The shape of a `ListGroup` whose rows have no picture. */
export function ListGroupSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <YStack key={index} paddingVertical="$lg" gap="$sm">
            <Skeleton width="55%" />
            <Skeleton width="85%" height={space.md} />
          </YStack>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

export function DetailSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" height={space.xxl} />
          <Skeleton />
          <Skeleton width="80%" />
          <Skeleton width="60%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
