import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/map/types';

/** Lists the markers and moves at once. Tap it with `fireEvent.press(getByTestId('map'), point)`. */
export function FakeMapView({ camera, markers, onCameraChange }: MapViewProps) {
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(() => reportCamera(camera), [camera]);
  return (
    <View testID="map">
      {markers.map(({ id, content, onPress }) => (
        <Pressable key={id} accessible={false} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
