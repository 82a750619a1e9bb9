import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DrivesScreen } from 'screens/drives/DrivesScreen';
import { LibraryScreen } from 'screens/library/LibraryScreen';
import { PlanScreen } from 'screens/plan/PlanScreen';
import { ProScreen } from 'screens/pro/ProScreen';
import { RecordScreen } from 'screens/record/RecordScreen';
import { RoadBookScreen } from 'screens/roadBook/RoadBookScreen';
import { SettingsScreen } from 'screens/settings/SettingsScreen';
import { StatsScreen } from 'screens/stats/StatsScreen';
import { colors, radius, spacing } from 'theme';

import { DrawerMenu } from './DrawerMenu';
import type { DrawerParams } from './routeParams';

const Drawer = createDrawerNavigator<DrawerParams>();

export function MainDrawer(): ReactElement {
  return (
    <Drawer.Navigator
      backBehavior='history'
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        // Narrow enough to leave a slider's thumb free at its minimum.
        swipeEdgeWidth: spacing.lg,
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name='RoadBook' component={RoadBookScreen} />
      <Drawer.Screen name='Plan' component={PlanScreen} />
      <Drawer.Screen name='Library' component={LibraryScreen} />
      <Drawer.Screen name='Record' component={RecordScreen} />
      <Drawer.Screen name='Drives' component={DrivesScreen} />
      <Drawer.Screen name='Stats' component={StatsScreen} />
      <Drawer.Screen name='Settings' component={SettingsScreen} />
      <Drawer.Screen name='Pro' component={ProScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: 280,
    borderTopRightRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
});
