import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo } from '../support/fixtures';
import { createProperty, getDemoProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';
import { getDemoUser } from '../support/users';

function openForDemoProperty(routeName: string) {
  return async (page: Page) => {
    const params = { propertyId: (await getDemoProperty()).id, propertyName: 'Villa Kemuning' };
    await navigateTo(page, routeName, params);
  };
}

const createManager = async () => (await createProperty()).manager;
const openReports = openForDemoProperty('Reports');
const openConsultations = openForDemoProperty('Consultations');
const openManage = (page: Page) => navigateTo(page, 'Manage');
const openCompliance = async (page: Page) => {
  await openManage(page);
  await pressButtons(/^Compliance/)(page);
};
const openLearn = (page: Page) => navigateTo(page, 'Learn');
const openModuleEditors = (page: Page) => navigateTo(page, 'ManageTraining');
const openAllConsultations = (page: Page) => navigateTo(page, 'Consultations', {});
const selectTab = (name: string) => (page: Page) => page.getByRole('tab', { name }).click();

async function openRanking(page: Page): Promise<void> {
  await navigateTo(page, 'Partners');
  await selectTab('Ranking')(page);
}

async function openTeamProgress(page: Page): Promise<void> {
  await openForDemoProperty('Training')(page);
  await selectTab('Team')(page);
}

async function openGuide(page: Page): Promise<void> {
  const { items } = await unwrapData(getDemoUser('staff').api.GET('/api/v1/training-modules'));
  const guide = items.find(({ title }) => title.en.startsWith('Safe food'));
  await navigateTo(page, 'TrainingModule', { moduleId: guide?.id });
}

defineScreens('compliance', [
  { name: 'score', user: 'manager', open: openCompliance, dataPath: /\/compliance$/ },
  { name: 'score-empty', user: createManager, open: openCompliance },
  { name: 'score-agent', user: 'agent', open: openForDemoProperty('Compliance') },
  {
    name: 'criterion',
    user: 'manager',
    open: openCompliance,
    interact: pressButtons(/^Guest courtesy/),
  },
  {
    name: 'history',
    user: 'manager',
    open: openForDemoProperty('AuditHistory'),
    dataPath: /\/compliance$/,
  },
  { name: 'reports', user: 'manager', open: openReports, dataPath: /\/reports$/ },
  {
    name: 'reports-empty',
    user: createManager,
    open: openManage,
    interact: pressButtons(/^Compliance/, 'Reports'),
  },
  {
    name: 'report',
    user: 'manager',
    async open(page) {
      await openReports(page);
      await pressButtons(/^Audit of/)(page);
    },
    dataPath: /\/reports\/[\w-]+$/,
  },
  { name: 'ranking', user: 'agent', open: openRanking, dataPath: /\/compliance-summaries$/ },
  {
    name: 'ranking-empty',
    user: 'agent',
    open: openRanking,
    emptyListPath: /\/compliance-summaries$/,
  },
  {
    name: 'audit',
    user: 'agent',
    open: openForDemoProperty('Audit'),
    dataPath: /\/compliance-criteria$/,
  },
  {
    name: 'audit-action',
    user: 'agent',
    open: openForDemoProperty('Audit'),
    interact: pressButtons('Add an action'),
  },
  { name: 'learn', user: 'staff', open: openLearn, dataPath: /\/training-modules$/ },
  { name: 'learn-empty', user: 'staff', open: openLearn, emptyListPath: /\/training-modules$/ },
  { name: 'guide', user: 'staff', open: openGuide, dataPath: /\/training-modules$/ },
  { name: 'lesson', user: 'staff', open: openLearn, interact: pressButtons(/^Serving an order/) },
  {
    name: 'team-progress',
    user: 'manager',
    open: openTeamProgress,
    dataPath: /\/training-progress$/,
  },
  {
    name: 'member-progress',
    user: 'manager',
    open: openTeamProgress,
    interact: pressButtons(/Kadek/),
  },
  { name: 'modules', user: 'agent', open: openModuleEditors, dataPath: /\/training-modules$/ },
  {
    name: 'modules-empty',
    user: 'agent',
    open: openModuleEditors,
    emptyListPath: /\/training-modules$/,
  },
  {
    name: 'module-editor',
    user: 'agent',
    open: openModuleEditors,
    interact: pressButtons(/^Serving an order/),
  },
  { name: 'consultations', user: 'manager', open: openConsultations, dataPath: /\/consultations$/ },
  {
    name: 'consultations-empty',
    user: createManager,
    open: openManage,
    interact: pressButtons(/^Consultations/),
  },
  {
    name: 'consultation-request',
    user: 'manager',
    open: openConsultations,
    interact: pressButtons('Ask'),
  },
  { name: 'consultations-agent', user: 'agent', open: openAllConsultations },
  {
    name: 'consultations-agent-empty',
    user: 'agent',
    open: openAllConsultations,
    emptyListPath: /\/consultations$/,
  },
  {
    name: 'consultation-schedule',
    user: 'agent',
    open: openAllConsultations,
    interact: pressButtons(/^Schedule$/),
  },
]);
