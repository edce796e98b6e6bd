import { serviceHoursSchema } from '../service-hours.schema';

const EQUAL_TIMES = { opensAt: '07:00', closesAt: '07:00' };

it('refuses hours that close at their opening time', () => {
  const { error } = serviceHoursSchema.safeParse({ ...EQUAL_TIMES, isLimited: true });

  expect(error?.issues).toMatchObject([{ path: ['closesAt'] }]);
});

it('ignores the times of a category that is always open', () => {
  expect(serviceHoursSchema.parse({ ...EQUAL_TIMES, isLimited: false })).toBeNull();
});
