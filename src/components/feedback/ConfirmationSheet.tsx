import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/ui/Button';
import type { IconGlyph } from 'components/ui/Icon';

import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message?: string;
  icon?: IconGlyph;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Sized for gloves. */
  isLarge?: boolean;
}

interface Props extends Confirmation {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLarge,
  onClose,
  ...heading
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...heading} onDismiss={() => onClose(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLarge={isLarge}
        onPress={() => onClose(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant='secondary'
        isLarge={isLarge}
        onPress={() => onClose(false)}
      />
    </Sheet>
  );
}
