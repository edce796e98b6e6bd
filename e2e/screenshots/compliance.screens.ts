import type { Page } from '@playwright/test';

import { navigateTo } from '../support/fixtures';
import { createProperty, getDemoProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';

function openForDemoProperty(routeName: string) {
  return async (page: Page) => {
    const params = { propertyId: (await getDemoProperty()).id, propertyName: 'Villa Kemuning' };
    await navigateTo(page, routeName, params);
  };
}

const createManager = async () => (await createProperty()).manager;
const openCompliance = openForDemoProperty('Compliance');
const openReports = openForDemoProperty('Reports');
const openConsultations = openForDemoProperty('Consultations');
const openManage = (page: Page) => navigateTo(page, 'Manage');
const openLearn = (page: Page) => navigateTo(page, 'Learn');
const openModuleEditors = (page: Page) => navigateTo(page, 'ManageTraining');
const openAllConsultations = (page: Page) => navigateTo(page, 'Consultations', {});
const selectTab = (name: string) => (page: Page) => page.getByRole('tab', { name }).click();

defineScreens('compliance', [
  { name: 'score', user: 'manager', open: openCompliance, dataPath: /\/compliance$/ },
  {
    name: 'score-empty',
    user: createManager,
    open: openManage,
    interact: pressButtons(/^Compliance/),
  },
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
  {
    name: 'ranking',
    user: 'agent',
    async open(page) {
      await navigateTo(page, 'Partners');
      await selectTab('Ranking')(page);
    },
    dataPath: /\/compliance-summaries$/,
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
  { name: 'guide', user: 'staff', open: openLearn, interact: pressButtons(/^Safe food/) },
  { name: 'lesson', user: 'staff', open: openLearn, interact: pressButtons(/^Serving an order/) },
  {
    name: 'team-progress',
    user: 'manager',
    open: openForDemoProperty('Training'),
    interact: selectTab('Team'),
  },
  { name: 'modules', user: 'agent', open: openModuleEditors, dataPath: /\/training-modules$/ },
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
    name: 'consultation-schedule',
    user: 'agent',
    open: openAllConsultations,
    interact: pressButtons(/^Schedule$/),
  },
]);
