import * as Sentry from '@sentry/react-native';

/** Keeps the exception, its stack and the device model. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, breadcrumbs, extra, server_name, ...anonymousEvent } = event;
  return anonymousEvent;
}

export function startCrashReports(dsn: string | null | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and the labels of touched elements, also for native crashes.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
