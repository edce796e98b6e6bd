import { renderComponent } from '@dev/testing/render-component';
import { AccessibilityInfo, Platform } from 'react-native';

import { ErrorState } from '../ErrorState';

it('announces the error to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  renderComponent(<ErrorState error={new Error('Unexpected reply')} onRetry={jest.fn()} />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'This could not be loaded. Something went wrong. Please try again.',
    { queue: true },
  );
});
