import * as Sentry from '@sentry/react-native';

import { removePersonalData, startCrashReports } from '../crash-reports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

it('does not start Sentry without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('starts Sentry with the personal data filter', () => {
  startCrashReports('https://key@sentry.example.com/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, beforeSend: removePersonalData }),
  );
});

it('reports the exception without the user, the request or breadcrumbs', () => {
  const exception = { values: [{ type: 'TypeError' }] };

  const event = removePersonalData({
    type: undefined,
    exception,
    user: { email: 'emma@example.com' },
    request: { url: 'tamiu://join/K7M4XQ' },
    breadcrumbs: [{ message: 'Emma Larsen' }],
  });

  expect(event).toEqual({ exception });
});
