import { SPACING, TAB_BAR } from '@Constants/Theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

type TabBarProps = BottomTabBarProps & { centerButton: ReactNode };

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Floats over the screens; the routes are split between the two sides of `centerButton`. */
export function TabBar({ state, navigation, insets, centerButton }: TabBarProps): ReactElement {
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const height = TAB_BAR.height + insets.bottom;
  const leftTabCount = Math.ceil(state.routes.length / 2);

  // Mounts the other tabs once the first is idle, so that a first visit only has to show one.
  useEffect(() => {
    const callbackId = requestIdleCallback(() => {
      const { routes, index } = navigation.getState();
      for (const route of routes) {
        if (route !== routes[index]) navigation.preload(route.name, route.params);
      }
    });
    return () => cancelIdleCallback(callbackId);
  }, [navigation]);

  function renderTab(route: TabRoute): ReactElement {
    const isSelected = route === state.routes[state.index];
    return <TabButton key={route.key} tab={route} navigation={navigation} selected={isSelected} />;
  }

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height: height + TAB_BAR.overhang }]}
    >
      <View style={[styles.bar, { height }]}>
        <TabBarBackground width={width} height={height} />
        <View role="tablist" style={styles.tabs}>
          <View style={styles.side}>{state.routes.slice(0, leftTabCount).map(renderTab)}</View>
          <View style={styles.side}>{state.routes.slice(leftTabCount).map(renderTab)}</View>
        </View>
      </View>
      {centerButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: {
    flexDirection: 'row',
    gap: TAB_BAR.buttonSize + SPACING.xl,
    paddingHorizontal: SPACING.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
});
