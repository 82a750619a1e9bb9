import type { ReactElement } from 'react';

import type { IconGlyph } from 'components/ui/Icon';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { Tone } from 'theme';

import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  tone?: Tone;
}

export interface OptionList<Value> {
  title: string;
  message?: string;
  options: SheetOption<Value>[];
  /** Shows the options as radio buttons, with this one checked. */
  selectedValue?: Value;
  /** Sized for gloves. */
  isLarge?: boolean;
}

interface Props<Value> extends OptionList<Value> {
  onClose: (value: Value | null) => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  message,
  options,
  selectedValue,
  isLarge,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} message={message} onDismiss={() => onClose(null)}>
      <RowGroup>
        {options.map(({ value, ...row }) => (
          <ListRow
            key={value}
            {...row}
            isLarge={isLarge}
            trailing={selectedValue === undefined ? null : undefined}
            isChecked={
              selectedValue === undefined ? undefined : value === selectedValue
            }
            onPress={() => onClose(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
