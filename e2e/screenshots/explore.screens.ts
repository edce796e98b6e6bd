import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { denyPermissions, navigateTo } from '../support/fixtures';
import { defineScreens, pressButtons } from '../support/screens';

const openExplore = (page: Page) => navigateTo(page, 'Explore');
const openEvents = (page: Page) => navigateTo(page, 'Events');
const openPlaceEditors = (page: Page) => navigateTo(page, 'ManagePlaces');
const openEventEditors = (page: Page) => navigateTo(page, 'ManageEvents');

function searchPlaces(text: string, ...buttonNames: RegExp[]) {
  return async (page: Page) => {
    await pressButtons('Search places')(page);
    await page.getByRole('searchbox').fill(text);
    await pressButtons(...buttonNames)(page);
  };
}

defineScreens('explore', [
  { name: 'map', user: 'guest', open: openExplore, dataPath: /\/places$/ },
  {
    name: 'map-selection',
    user: 'guest',
    open: openExplore,
    interact: pressButtons(/^Culture/, 'Map pin: Pura Goa Lawah'),
  },
  {
    name: 'map-location-denied',
    user: 'guest',
    open: openExplore,
    async interact(page) {
      await denyPermissions(page);
      await pressButtons('Near me')(page);
    },
  },
  { name: 'search', user: 'guest', open: openExplore, interact: searchPlaces('pura') },
  { name: 'search-empty', user: 'guest', open: openExplore, interact: searchPlaces('paris') },
  {
    name: 'place',
    user: 'guest',
    open: openExplore,
    interact: searchPlaces('tanah lot', /^Pura Tanah Lot/),
  },
  {
    name: 'place-map',
    user: 'guest',
    open: openExplore,
    async interact(page) {
      await searchPlaces('tanah lot', /^Pura Tanah Lot/)(page);
      await page.getByText('GSHHG').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'place-missing',
    user: 'guest',
    open: (page) => navigateTo(page, 'PlaceDetail', { placeId: randomUUID() }),
    dataPath: /\/places$/,
  },
  {
    name: 'event-missing',
    user: 'guest',
    open: (page) => navigateTo(page, 'EventDetail', { eventId: randomUUID(), startAt: '' }),
    dataPath: /\/events$/,
  },
  { name: 'events-empty', user: 'guest', open: openEvents, emptyListPath: /\/events$/ },
  { name: 'events', user: 'guest', open: openEvents, dataPath: /\/events$/ },
  { name: 'event', user: 'guest', open: openEvents, interact: pressButtons(/Galungan/) },
  { name: 'event-daily', user: 'guest', open: openEvents, interact: pressButtons(/Kecak/) },
]);

defineScreens('content', [
  { name: 'tab', user: 'agent', open: (page) => navigateTo(page, 'Content') },
  { name: 'places', user: 'agent', open: openPlaceEditors, dataPath: /\/places\/all$/ },
  { name: 'places-empty', user: 'agent', open: openPlaceEditors, emptyListPath: /\/places\/all$/ },
  {
    name: 'place-editor',
    user: 'agent',
    open: openPlaceEditors,
    interact: pressButtons(/Balangan/),
  },
  {
    name: 'map-pin',
    user: 'agent',
    open: openPlaceEditors,
    interact: pressButtons(/Balangan/, 'Pick on map'),
  },
  { name: 'events', user: 'agent', open: openEventEditors, dataPath: /\/events\/all$/ },
  { name: 'events-empty', user: 'agent', open: openEventEditors, emptyListPath: /\/events\/all$/ },
  { name: 'event-editor', user: 'agent', open: openEventEditors, interact: pressButtons(/Kecak/) },
]);
