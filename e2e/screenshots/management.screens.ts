import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createProperty, createStaffMember, getDemoProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';
import { createEmail, getDemoUser, type TestUser } from '../support/users';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function createManager(): Promise<TestUser> {
  return (await createProperty()).manager;
}

async function createManagerWithTeam(): Promise<TestUser> {
  const property = await createProperty();
  const { api } = property.manager;
  await createStaffMember(property, 'Ni Luh Ketut Purnamasari');
  const formerMember = await createStaffMember(property, 'Gede');
  const { id: userId } = await unwrapData(formerMember.api.GET('/api/v1/me'));
  await api.POST('/api/v1/properties/{propertyId}/team/{userId}/deactivate', {
    params: { path: { propertyId: property.id, userId } },
  });
  await api.POST('/api/v1/invitations', {
    body: { email: 'komang@example.com', role: 'staff', propertyId: property.id },
  });
  return property.manager;
}

async function openInvitation(page: Page): Promise<void> {
  const { id: propertyId } = await createProperty();
  const { token } = await unwrapData(
    getDemoUser('agent').api.POST('/api/v1/invitations', {
      body: { email: createEmail(), role: 'manager', propertyId },
    }),
  );
  await navigateTo(page, 'Invitation', { token });
}

const openManage = (page: Page) => navigateTo(page, 'Manage');
const openAnalytics = (page: Page) => navigateTo(page, 'Manage', { screen: 'Analytics' });
const openFollowUps = (page: Page) => navigateTo(page, 'FollowUps');
const openStaffAdmin = (page: Page) => navigateTo(page, 'StaffAdmin');
const openPartners = (page: Page) => navigateTo(page, 'Partners');

defineScreens('management', [
  { name: 'manage', user: 'manager', open: openManage, dataPath: /\/overview$/ },
  { name: 'manage-setup', user: createManager, open: openManage },
  {
    name: 'manage-arrivals',
    user: 'manager',
    open: openManage,
    interact: pressButtons(/Arriving today/),
  },
  { name: 'follow-ups', user: 'manager', open: openFollowUps, dataPath: /\/follow-ups$/ },
  {
    name: 'follow-up-close',
    user: 'manager',
    open: openFollowUps,
    interact: pressButtons('Close follow-up'),
  },
  { name: 'follow-ups-empty', user: createManager, open: openFollowUps },
  {
    name: 'settings',
    user: 'manager',
    open: (page) => navigateTo(page, 'PropertySettings'),
    dataPath: /\/settings$/,
  },
  { name: 'analytics', user: 'manager', open: openAnalytics, dataPath: /\/analytics$/ },
  {
    name: 'analytics-preferences',
    user: 'manager',
    open: openAnalytics,
    interact: (page) => scrollToHeading(page, 'Average rating'),
  },
  {
    name: 'analytics-ratings',
    user: 'manager',
    open: openAnalytics,
    interact: (page) => scrollToHeading(page, 'Requests by channel'),
  },
  { name: 'analytics-empty', user: createManager, open: openAnalytics },
  { name: 'team-list', user: createManagerWithTeam, open: openStaffAdmin, dataPath: /\/team$/ },
  {
    name: 'team-member',
    user: 'manager',
    open: openStaffAdmin,
    interact: pressButtons(/Wayan/),
  },
  {
    name: 'team-invite',
    user: 'manager',
    open: openStaffAdmin,
    interact: pressButtons('Invite'),
  },
  {
    name: 'team-invitation-sent',
    user: createManagerWithTeam,
    open: openStaffAdmin,
    async interact(page) {
      await getButton(page, /komang/).click();
      await getButton(page, 'Send again').click();
    },
  },
  { name: 'invitation-code', user: null, open: (page) => navigateTo(page, 'Invitation') },
  { name: 'invitation-accept', user: null, open: openInvitation },
  {
    name: 'invitation-unknown',
    user: null,
    open: (page) => navigateTo(page, 'Invitation', { token: 'ABCD' }),
  },
  { name: 'partner-list', user: 'agent', open: openPartners, dataPath: /\/partners$/ },
  { name: 'partner-list-empty', user: 'agent', open: openPartners, emptyListPath: /\/partners$/ },
  {
    name: 'partner-agents',
    user: 'agent',
    async open(page) {
      await openPartners(page);
      await page.getByRole('tab', { name: 'Agents' }).click();
    },
    dataPath: /\/agents$/,
  },
  {
    name: 'partner-detail',
    user: 'agent',
    open: async (page) => navigateTo(page, 'Partner', { propertyId: (await getDemoProperty()).id }),
    dataPath: /\/partners\/[\w-]+$/,
  },
  { name: 'partner-editor', user: 'agent', open: (page) => navigateTo(page, 'PartnerEditor', {}) },
]);
