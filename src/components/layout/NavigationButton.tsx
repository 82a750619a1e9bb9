import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from 'components/ui/IconButton';

export type NavigationKind = 'menu' | 'back';

interface Props {
  kind: NavigationKind;
  isFloating?: boolean;
  /** Sized for gloves. */
  isLarge?: boolean;
}

export function NavigationButton({ kind, ...lookProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return kind === 'menu' ? (
    <IconButton
      icon='menu'
      label={t('common.openMenu')}
      {...lookProps}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  ) : (
    <IconButton
      icon='arrow-back'
      label={t('common.back')}
      {...lookProps}
      onPress={() => navigation.goBack()}
    />
  );
}
