import { useNavigation } from '@react-navigation/native';

import type { DrawerParams } from 'navigators/routeParams';

export interface MenuNavigation {
  /** Closes the stack screens and shows a drawer entry. */
  openMenuScreen(screen: keyof DrawerParams): void;
}

export function useMenuNavigation(): MenuNavigation {
  const navigation = useNavigation();
  return {
    openMenuScreen: (screen) =>
      navigation.navigate('Main', { screen }, { pop: true }),
  };
}
