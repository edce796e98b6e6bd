import { createPermissionAdapter } from '../permissions';

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps %j to %s', async (response, expectedStatus) => {
  const adapter = createPermissionAdapter(jest.fn().mockResolvedValue(response), jest.fn());

  expect(await adapter.getPermission()).toBe(expectedStatus);
});
