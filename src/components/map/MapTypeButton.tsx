import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconGlyph } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { MAP_TYPES, type MapType } from 'domain/settings/settings';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useSheets } from 'hooks/common/useSheets';
import { mapTypeSelected, selectMapType } from 'store/slices/sessionSlice';

const MAP_TYPE_ICONS: Record<MapType, IconGlyph> = {
  normal: 'map-outline',
  satellite: 'earth-outline',
  terrain: 'trail-sign-outline',
  hybrid: 'layers-outline',
};

export function MapTypeButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { chooseOption } = useSheets();
  const mapType = useAppSelector(selectMapType);

  async function chooseMapType(): Promise<void> {
    const selectedType = await chooseOption({
      title: t('common.map.type'),
      selectedValue: mapType,
      options: MAP_TYPES.map((value) => ({
        value,
        title: t(`common.map.types.${value}`),
        icon: MAP_TYPE_ICONS[value],
      })),
    });
    if (selectedType) dispatch(mapTypeSelected(selectedType));
  }

  return (
    <IconButton
      icon='layers-outline'
      label={t('common.map.type')}
      isFloating
      onPress={chooseMapType}
    />
  );
}
