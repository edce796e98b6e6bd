import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { attachPhoto, postMessage, sendFromComposer, WATERFALL_PHOTO_PATH } from '../support/chat';
import { denyPermissions, navigateTo, setOffline } from '../support/fixtures';
import { createProperty, createStaffMember, getDemoProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';
import { createGuest } from '../support/stays';
import { getDemoUser } from '../support/users';

const createNewGuest = async () => createGuest(await createProperty());
const openChatTab = (page: Page) => navigateTo(page, 'Chat');
const openEmergencyHelp = (page: Page) => navigateTo(page, 'EmergencyHelp');
const openProviders = (page: Page) => navigateTo(page, 'Providers');

async function createGreetedGuest() {
  const property = await createProperty();
  const guest = await createGuest(property);
  await postMessage(await createStaffMember(property), guest.stay.id, 'Welcome! How can we help?');
  return guest;
}

defineScreens('chat', [
  { name: 'list', user: 'guest', open: openChatTab, dataPath: /\/me\/chat-threads$/ },
  {
    name: 'thread',
    user: 'guest',
    async open(page) {
      await openChatTab(page);
      await pressButtons(/Front desk/)(page);
    },
    dataPath: /\/messages$/,
  },
  {
    name: 'thread-empty',
    user: createNewGuest,
    open: openChatTab,
    interact: pressButtons(/Front desk/),
  },
  {
    name: 'thread-unsent',
    user: createGreetedGuest,
    open: openChatTab,
    async interact(page) {
      await pressButtons(/Front desk/)(page);
      await attachPhoto(page, WATERFALL_PHOTO_PATH);
      await sendFromComposer(page, 'Is this waterfall far from us?');
      await page.getByText('Sent', { exact: true }).waitFor();
      await setOffline(page, true);
      await sendFromComposer(page, 'Could we leave at 07:30?');
    },
  },
  {
    name: 'thread-photo-offline',
    user: createNewGuest,
    open: openChatTab,
    async interact(page) {
      await page.route('**/api/v1/messages/*/photo?*', (route) => route.abort());
      await pressButtons(/Front desk/)(page);
      await attachPhoto(page, WATERFALL_PHOTO_PATH);
      await sendFromComposer(page, 'Is this waterfall far from us?');
      await page.getByText('This photo could not be loaded.').waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'staff-list-empty',
    user: async () => (await createProperty()).manager,
    open: openChatTab,
  },
  { name: 'staff-list', user: 'staff', open: openChatTab, dataPath: /properties.*chat-threads$/ },
  {
    name: 'staff-thread',
    user: 'staff',
    open: openChatTab,
    interact: pressButtons(/Hiro Tanaka.*dripping/),
  },
  {
    name: 'saved-replies',
    user: 'staff',
    open: openChatTab,
    interact: pressButtons(/Hiro Tanaka.*dripping/, 'Saved replies'),
  },
  {
    name: 'saved-replies-editor',
    user: 'staff',
    open: async (page) =>
      navigateTo(page, 'SavedReplies', { propertyId: (await getDemoProperty()).id }),
    dataPath: /\/saved-replies$/,
  },
  {
    name: 'saved-replies-empty',
    user: 'agent',
    open: (page) => navigateTo(page, 'SavedReplies', {}),
    emptyListPath: /\/saved-replies$/,
  },
  { name: 'inbox-empty', user: 'agent', emptyListPath: /\/support-threads$/ },
  { name: 'inbox', user: 'agent', dataPath: /\/support-threads$/ },
  { name: 'agent-thread', user: 'agent', interact: pressButtons(/Noah Fischer/) },
  { name: 'guest-details', user: 'agent', interact: pressButtons(/Noah Fischer/, 'Guest details') },
]);

defineScreens('emergency', [
  { name: 'help', user: 'guest', open: openEmergencyHelp, dataPath: /\/medical-providers$/ },
  { name: 'signed-out', user: null, open: openEmergencyHelp },
  {
    name: 'not-delivered',
    user: createNewGuest,
    open: openEmergencyHelp,
    async interact(page) {
      await denyPermissions(page);
      await setOffline(page, true);
      await pressButtons(/Share my location/)(page);
      await page.getByText('Not delivered, call now').waitFor();
    },
  },
  {
    name: 'urgent-chat',
    user: createNewGuest,
    open: openEmergencyHelp,
    interact: pressButtons(/Urgent chat/),
  },
]);

defineScreens('providers', [
  { name: 'list', user: 'agent', open: openProviders, dataPath: /\/providers$/ },
  { name: 'list-empty', user: 'agent', open: openProviders, emptyListPath: /\/providers$/ },
  {
    name: 'detail',
    user: 'agent',
    async open(page) {
      const { items } = await unwrapData(getDemoUser('agent').api.GET('/api/v1/providers'));
      await navigateTo(page, 'ProviderDetail', { providerId: items[0]?.id });
    },
    dataPath: /\/providers$/,
  },
  { name: 'form', user: 'agent', open: openProviders, interact: pressButtons('New provider') },
]);
