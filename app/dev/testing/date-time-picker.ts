import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getButton } from './buttons';

/** Picks `instant` in the open picker. Android's dialog saves by itself; iOS needs Done. */
export function pickInstant(instant: Date): void {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', instant);
  if (Platform.OS === 'ios') fireEvent.press(getButton('Done'));
}
