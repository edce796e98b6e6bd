import { findButton } from '@dev/testing/buttons';
import { buildProfile, PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { getCurrentRoute, renderTab } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';

import { selectWorkspace } from '@/stores/workspace.store';

import { navigationRef } from '../navigation-ref';

const memberships = [
  { propertyId: PROPERTY_ID, propertyName: 'Villa Kemuning', role: 'manager' as const },
  { propertyId: 'property-2', propertyName: 'Pantai Biru', role: 'manager' as const },
];

async function openFromManage(routeName: string) {
  const app = await renderTab('Manage', { profile: buildProfile('manager', { memberships }) });
  await app.user.press(await findButton(new RegExp(`^${routeName}`)));
  await findButton('Back');
  return app;
}

describe.each(['Analytics', 'Compliance'])('%s', (routeName) => {
  it('keeps the tab bar', async () => {
    await openFromManage(routeName);

    expect(getCurrentRoute()?.name).toBe(routeName);
    expect(screen.getByRole('tab', { name: 'Manage' })).toBeSelected();
  });

  it("returns to Manage on the system's back action", async () => {
    await openFromManage(routeName);

    await act(async () => navigationRef.goBack());

    expect(getCurrentRoute()?.name).toBe('ManageHome');
  });

  it('closes when the manager switches property', async () => {
    await openFromManage(routeName);

    await act(async () => selectWorkspace({ type: 'property', propertyId: 'property-2' }));

    expect(getCurrentRoute()?.name).toBe('ManageHome');
  });
});
