import { renderComponent } from '@dev/testing/render-component';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from '../FieldError';

it("announces the error to VoiceOver with its field's label", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderComponent(<FieldError label="Safety" message="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Safety: Enter a number',
    { queue: true },
  );
});
