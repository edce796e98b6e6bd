import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from '../useAnnouncement';

function getAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}

it('announces each new message once on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { rerender } = renderHook<void, string | null>(useAnnouncement, { initialProps: null });
  rerender('Accepted');
  rerender('Accepted');
  rerender('Completed');
  expect(getAnnouncements()).toEqual(['Accepted', 'Completed']);
});

it('leaves the announcement to the live region on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderHook(() => useAnnouncement('Accepted'));
  expect(getAnnouncements()).toEqual([]);
});
