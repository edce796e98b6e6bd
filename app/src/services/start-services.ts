import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { i18n } from '@/i18n';
import { loadStores } from '@/stores/persisted-store';
import { applyLanguage } from '@/stores/preferences.store';
import { getToken, useSessionStore } from '@/stores/session.store';

import { registerDevice, syncProfile } from './account';
import { configureApi } from './api/client';
import { startCachePersistence } from './cache/persistence';
import { queryClient } from './cache/query-client';
import { startCrashReports } from './crash-reports';
import { recheckNetwork, watchNetwork } from './network';
import * as outboxCommands from './outbox/commands';
import { flushOutbox, startOutbox, stopOutbox } from './outbox/sender';
import { startPhotoCleanup } from './photo-cleanup';
import { syncChatErasures } from './queries/chat-erasures';
import { setRuntime, type Runtime } from './runtime';
import { eraseSessionData, restoreSession } from './session';
import { addSocketHandlers, closeSocket, openSocket, reconnectSocket } from './socket/client';
import * as socketHandlers from './socket/handlers';

/** Socket.IO does not replay the events that a disconnected client has missed. */
function handleSocketConnect(): void {
  onlineManager.setOnline(true);
  flushOutbox();
  void queryClient.invalidateQueries();
  // A call that fails here is made again at the next connect.
  void Promise.allSettled([syncProfile(), registerDevice(), syncChatErasures()]);
}

function connectSession(token: string): void {
  startOutbox(Object.values(outboxCommands));
  openSocket(token, handleSocketConnect);
}

function disconnectSession(): void {
  stopOutbox();
  closeSocket();
}

function watchSession(): () => void {
  const initialToken = getToken();
  if (initialToken) connectSession(initialToken);
  return useSessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    disconnectSession();
    if (token) connectSession(token);
    else eraseSessionData();
  });
}

function resumeConnection(): void {
  if (getToken() === null) return;
  reconnectSocket();
  flushOutbox();
  // A socket can outlive a short outage, and then no connect event follows.
  void Promise.allSettled([syncProfile(), syncChatErasures()]);
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    // Gaining focus refetches the queries on screen.
    focusManager.setFocused(status === 'active');
    if (status !== 'active') return;
    // Android does not restart the app when its language is changed in the system settings.
    applyLanguage();
    recheckNetwork();
    resumeConnection();
  });
  return () => subscription.remove();
}

/** The server writes an error in the language of the call, so each failed query is made again. */
function watchLanguage(): () => void {
  const refetchFailedQueries = () =>
    void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  i18n.on('languageChanged', refetchFailedQueries);
  return () => i18n.off('languageChanged', refetchFailedQueries);
}

/** Loads what the phone has stored, without waiting for the network. Returns the stop function. */
export async function startServices(runtime: Runtime): Promise<() => void> {
  const { device, config } = runtime;
  startCrashReports(config.sentryDsn);
  // Before any store loads: zustand would take a failed read for an empty store.
  device.keyValueStorage.open?.();
  setRuntime(runtime);
  configureApi(config.apiUrl);
  loadStores();
  applyLanguage();
  const [stopCachePersistence] = await Promise.all([
    startCachePersistence(device.keyValueStorage),
    restoreSession(),
  ]);

  const stopFunctions = [
    stopCachePersistence,
    startPhotoCleanup(),
    ...Object.values(socketHandlers).map(addSocketHandlers),
    watchNetwork(config.apiUrl),
    watchSession(),
    watchForeground(),
    watchLanguage(),
    onlineManager.subscribe((isOnline) => isOnline && resumeConnection()),
    disconnectSession,
    () => queryClient.clear(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
