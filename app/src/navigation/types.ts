/* eslint-disable @typescript-eslint/no-empty-object-type -- each feature file adds its routes. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Profile } from '@/stores/session.store';
import type { WorkspaceSelection } from '@/stores/workspace.store';

import type { TabName } from './tabs';

/** Stack routes, as `name: params`. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

/** The params of the tabs that take any. */
export interface TabParams {}

export type RouteName = keyof RouteParams;
export type RootParamList = { [Name in RouteName]: RouteParams[Name] };
export type TabParamList = {
  [Name in TabName]: Name extends keyof TabParams ? TabParams[Name] : undefined;
};

/** An agent has no Manage tab, and opens `Compliance` on the root stack. */
export type ManageStackParamList = {
  ManageHome: undefined;
  Analytics: undefined;
  Compliance: RouteParams['Compliance'];
};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;
export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export type Tabs = {
  [Name in TabName]?: {
    component: ComponentType<TabScreenProps<Name>>;
    useBadgeCount?: () => number;
  };
};

/** A screen to open, and the workspace to switch to first. */
export type Target = {
  [Name in RouteName]: { name: Name; params?: RouteParams[Name]; workspace?: WorkspaceSelection };
}[RouteName];

/** `getValue` reads the notification's `data`, and returns an empty string for a missing key. */
export type NotificationResolver = (getValue: (key: string) => string, profile: Profile) => Target;

export interface FeatureRoutes {
  /** Open to a signed-in user. */
  screens?: Screens;
  /** Open with or without a session. */
  publicScreens?: Screens;
  /** Open only without a session. */
  signedOutScreens?: Screens;
  tabs?: Tabs;
  /** By the first path segment: `join` handles `tamiu://join/<value>`. */
  links?: Record<string, (value: string) => Target>;
  /** By the notification's `kind`. */
  notifications?: Record<string, NotificationResolver>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
