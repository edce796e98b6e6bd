import { buildServiceRequest, getTimestamp } from '@dev/testing/fixtures/service-requests';

import { DEFAULT_FILTERS, groupRequests } from '../queue';

it('keeps the longest wait first among overdue requests when sorted by newest', () => {
  const requests = [
    buildServiceRequest({ id: 'newer', createdAt: getTimestamp(-40), isOverdue: true }),
    buildServiceRequest({ id: 'older', createdAt: getTimestamp(-50), isOverdue: true }),
  ];

  const { overdue } = groupRequests(requests, { ...DEFAULT_FILTERS, sort: 'newest' }, Date.now());

  expect(overdue.map(({ id }) => id)).toEqual(['older', 'newer']);
});
