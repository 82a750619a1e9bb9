import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MemoryPin, PickedMedia } from 'domain/memories/memory';

export type DrawerParams = {
  RoadBook: undefined;
  Plan: undefined;
  Library: undefined;
  Record: undefined;
  Drives: undefined;
  Stats: undefined;
  Settings: undefined;
  Pro: undefined;
};

export type StackParams = {
  Main: NavigatorScreenParams<DrawerParams> | undefined;
  RoadDetail: { roadId: string };
  Preview: undefined;
  RouteDetail: { routeId: string };
  SharedRoute: { payload: string };
  GpxImport: { uri: string; fileName?: string };
  DriveDetail: { driveId: string };
  AddMemory: { pin: MemoryPin; unsavedMedia?: PickedMedia };
  MemoryViewer: { driveId: string; memoryId: string };
  /** The Pro screen above the screen that met a limit. */
  Upgrade: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends StackParams {}
  }
}
