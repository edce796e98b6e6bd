import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/ui/TabBar';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import { useNotificationPermissionPrompt } from '@/hooks/notifications/useNotificationPermission';

import { registry } from './registry';
import { renderScreenLayout } from './RouteErrorBoundary';
import { TAB_APPEARANCES, TABS_BY_ROLE, type TabName } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

interface BadgeObserverProps {
  name: TabName;
  useBadgeCount?: () => number;
  onChange: (name: TabName, count: number) => void;
}

/** Runs a tab's badge hook outside the tab's screen, which mounts only at its first visit. */
function BadgeObserver({ name, useBadgeCount = () => 0, onChange }: BadgeObserverProps) {
  const count = useBadgeCount();
  useEffect(() => onChange(name, count), [name, count, onChange]);
  return null;
}

export function RoleTabs() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [badgeCounts, setBadgeCounts] = useState<Partial<Record<TabName, number>>>({});
  const tabNames = TABS_BY_ROLE[role].filter((name) => name in registry.tabs);
  useNotificationPermissionPrompt();

  const setBadgeCount = useCallback((name: TabName, count: number) => {
    setBadgeCounts((counts) => ({ ...counts, [name]: count }));
  }, []);

  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {tabNames.map((name) => (
          <Tab.Screen
            key={name}
            name={name}
            component={registry.tabs[name]?.component as ComponentType}
            options={{
              title: t(TAB_APPEARANCES[name].labelKey),
              tabBarIcon: createTabIcon(TAB_APPEARANCES[name].icon),
              tabBarBadge: badgeCounts[name],
            }}
          />
        ))}
      </Tab.Navigator>
      {tabNames.map((name) => (
        <BadgeObserver
          key={name}
          name={name}
          useBadgeCount={registry.tabs[name]?.useBadgeCount}
          onChange={setBadgeCount}
        />
      ))}
    </>
  );
}
