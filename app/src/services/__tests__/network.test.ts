import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { watchNetwork } from '../network';

beforeEach(() => void watchNetwork('http://api.test'));

it.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online %s', (isConnected, isInternetReachable, expected) => {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  listener({ isConnected, isInternetReachable } as NetInfoState);

  expect(onlineManager.isOnline()).toBe(expected);
});

it.each([
  ['application/json', true],
  ['text/html', false],
])('counts a health reply of type %s as reachable: %s', async (contentType, expected) => {
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;

  const response = new Response('', { headers: { 'Content-Type': contentType } });

  expect(await reachabilityTest!(response)).toBe(expected);
});
