import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../../ui/elements';
import { frame } from '../../ui/Screen';
import { useTheme } from '../../ui/ThemeProvider';
import { Layered, Layers } from './Layered';
import { TabBar } from './TabBar';

/** A tab is drawn when it is first chosen, and then keeps its place. */
function TabPages({ id, children }: { id?: string; children: ReactNode }): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, { id, children });
  const { wide } = useTheme();
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index];
  const [opened] = useState(() => new Set<string | undefined>());
  opened.add(current?.key);
  const bar = <TabBar current={current?.name} onChoose={(name) => navigation.navigate(name)} />;
  return (
    <NavigationContent>
      <Box style={[frame.fill, wide && styles.across]}>
        {wide && bar}
        <Layers>
          <SafeAreaInsetsContext value={wide ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
            {state.routes
              .filter(({ key }) => opened.has(key))
              .map(({ key }) => (
                <Layered key={key} current={key === current?.key}>
                  {descriptors[key]?.render()}
                </Layered>
              ))}
          </SafeAreaInsetsContext>
        </Layers>
        {!wide && bar}
      </Box>
    </NavigationContent>
  );
}

const Tabs = withLayoutContext(TabPages);

export function TabsLayout(): ReactNode {
  return (
    <Tabs>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
});
