import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow } from 'components/ui/ListRow';
import { colors } from 'theme';

interface Props {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, isOn, onChange }: Props): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
        />
      }
    />
  );
}
