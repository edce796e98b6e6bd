import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle as mockUseImperativeHandle, type Ref } from 'react';
import { Text } from 'react-native';

import type { MapViewProps } from '../../map/types';
import { MapView } from '../MapView';

const mockEaseTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Marker: 'Marker',
  Camera: ({ ref }: { ref: Ref<unknown> }) => {
    mockUseImperativeHandle(ref, () => ({ easeTo: mockEaseTo }));
    return null;
  },
}));

const UBUD = { lat: -8.5069, lng: 115.2625 };

function renderMap(overrides: Partial<MapViewProps> = {}): MapViewProps {
  const props: MapViewProps = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    camera: { center: UBUD, zoom: 9 },
    markers: [],
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  mockEaseTo.mockClear();
  render(<MapView {...props} />);
  return props;
}

it('recentres when it gets an equal camera again', () => {
  const props = renderMap();

  screen.rerender(<MapView {...props} camera={{ ...props.camera }} />);

  expect(mockEaseTo.mock.calls).toEqual([
    [expect.objectContaining({ center: [115.2625, -8.5069], zoom: 9 })],
  ]);
});

it('stays where a gesture left it when only the markers change', () => {
  const props = renderMap();

  screen.rerender(<MapView {...props} markers={[]} />);

  expect(mockEaseTo).not.toHaveBeenCalled();
});

it('reports the camera after a gesture', () => {
  const { onCameraChange } = renderMap();

  fireEvent(screen.root, 'regionDidChange', {
    nativeEvent: { center: [115.2625, -8.5069], zoom: 11 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: UBUD, zoom: 11 });
});

it('reports the location of a tap', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.root, { nativeEvent: { lngLat: [115.2625, -8.5069] } });

  expect(onPress).toHaveBeenCalledWith(UBUD);
});

it("passes a tap on a marker to the marker's handler", () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ id: 'pin', location: UBUD, content: <Text>Pin</Text>, onPress }] });

  fireEvent.press(screen.getByText('Pin'), { stopPropagation: jest.fn() });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('passes a tap on a label to the map', () => {
  const { onPress } = renderMap({
    markers: [{ id: 'label', location: UBUD, content: <Text>Ubud</Text> }],
  });

  fireEvent.press(screen.getByText('Ubud'), {
    stopPropagation: jest.fn(),
    nativeEvent: { lngLat: [115.2625, -8.5069] },
  });

  expect(onPress).toHaveBeenCalledWith(UBUD);
});

it('draws a later marker above an earlier one', () => {
  renderMap({
    markers: ['label', 'pin'].map((id) => ({ id, location: UBUD, content: <Text>{id}</Text> })),
  });

  expect(screen.root.findByProps({ id: 'label' })).toHaveStyle({ zIndex: 0 });
  expect(screen.root.findByProps({ id: 'pin' })).toHaveStyle({ zIndex: 1 });
});
