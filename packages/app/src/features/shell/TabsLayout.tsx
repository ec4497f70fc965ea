import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { renderInErrorBoundary } from './RecoveryScreen';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabsLayout(): ReactNode {
  const tabBarPosition = useIsWideLayout() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={renderInErrorBoundary}
      tabBar={({ state, navigation }) => (
        <TabBar
          selectedRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
