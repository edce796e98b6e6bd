import { CommonActions } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigation-ref';
import type { TabName } from '@/navigation/tabs';
import type { RouteName, RouteParams } from '@/navigation/types';

import { createTestRuntime, type TestOptions, type TestRuntime } from './test-runtime';

export interface RenderedApp extends TestRuntime {
  user: ReturnType<typeof userEvent.setup>;
}

/** Renders the whole app against the in-memory server, and waits for its first screen. */
export async function renderApp(options?: TestOptions): Promise<RenderedApp> {
  const runtime = await createTestRuntime(options);
  render(<App device={runtime.device} config={runtime.config} transport={runtime.transport} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { ...runtime, user: userEvent.setup() };
}

export async function renderScreen<Name extends RouteName>(
  name: Name,
  params: RouteParams[Name],
  options?: TestOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  return app;
}

export function renderTab(name: TabName, options?: TestOptions): Promise<RenderedApp> {
  return renderScreen('Tabs', { screen: name }, options);
}

/** Quits the app and starts it again on the same phone. */
export async function restartApp({ server, device }: TestRuntime): Promise<RenderedApp> {
  // The cache is written at most once a second.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(async () => screen.unmount());
  return renderApp({ server, device, role: null });
}

export function getCurrentRoute(): { name: string; params?: object } | undefined {
  return navigationRef.getCurrentRoute();
}
