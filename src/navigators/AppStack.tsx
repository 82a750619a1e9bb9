import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DriveDetailScreen } from 'screens/drives/DriveDetailScreen';
import { MemoryViewerScreen } from 'screens/drives/MemoryViewerScreen';
import { GpxImportScreen } from 'screens/gpxImport/GpxImportScreen';
import { RouteDetailScreen } from 'screens/library/RouteDetailScreen';
import { SharedRoutePreviewScreen } from 'screens/library/SharedRoutePreviewScreen';
import { AddMemoryScreen } from 'screens/memories/AddMemoryScreen';
import { PreviewScreen } from 'screens/preview/PreviewScreen';
import { ProScreen } from 'screens/pro/ProScreen';
import { RoadDetailScreen } from 'screens/roadBook/RoadDetailScreen';

import { MainDrawer } from './MainDrawer';
import type { StackParams } from './routeParams';

const Stack = createNativeStackNavigator<StackParams>();

export function AppStack(): ReactElement {
  return (
    // A back swipe from anywhere on the screen would compete with charts and maps.
    <Stack.Navigator
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name='Main' component={MainDrawer} />
      <Stack.Screen name='RoadDetail' component={RoadDetailScreen} />
      <Stack.Screen name='Preview' component={PreviewScreen} />
      <Stack.Screen name='RouteDetail' component={RouteDetailScreen} />
      <Stack.Screen name='SharedRoute' component={SharedRoutePreviewScreen} />
      <Stack.Screen name='GpxImport' component={GpxImportScreen} />
      <Stack.Screen name='DriveDetail' component={DriveDetailScreen} />
      <Stack.Screen name='AddMemory' component={AddMemoryScreen} />
      <Stack.Screen name='MemoryViewer' component={MemoryViewerScreen} />
      <Stack.Screen name='Upgrade' component={ProScreen} />
    </Stack.Navigator>
  );
}
