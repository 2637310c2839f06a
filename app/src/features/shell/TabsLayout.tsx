import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../ui/ThemeProvider';
import { TabBar } from './TabBar';

/** The navigator only puts the other tabs behind the current one, where a keyboard could still reach them. */
function TabPage({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { wide } = useTheme();
  const current = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <SafeAreaInsetsContext value={wide ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
      <View style={{ flex: 1, display: current ? 'flex' : 'none' }}>{children}</View>
    </SafeAreaInsetsContext>
  );
}

export function TabsLayout(): ReactNode {
  const { colours, wide } = useTheme();
  return (
    <Tabs
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onChoose={(name) => navigation.navigate(name)} />
      )}
      screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
      screenOptions={{
        headerShown: false,
        tabBarPosition: wide ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: colours.page },
      }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
