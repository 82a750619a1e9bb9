import { use } from 'react';

import {
  ConfirmationSheet,
  type Confirmation,
} from 'components/feedback/ConfirmationSheet';
import { OptionSheet, type OptionList } from 'components/feedback/OptionSheet';
import {
  SheetContext,
  type SheetController,
} from 'components/feedback/SheetHost';
import {
  TextEntrySheet,
  type TextEntry,
} from 'components/feedback/TextEntrySheet';

export interface Sheets extends SheetController {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Resolves with null when dismissed. */
  chooseOption<Value extends string | number>(
    list: OptionList<Value>,
  ): Promise<Value | null>;
  /** Resolves with true once `entry.onSubmit` has succeeded. */
  requestText(entry: TextEntry): Promise<boolean>;
}

export function useSheets(): Sheets {
  const controller = use(SheetContext);
  if (!controller) throw new Error('useSheets requires a SheetHost ancestor');
  const { openSheet } = controller;
  return {
    ...controller,
    confirmAction: (confirmation) =>
      openSheet<boolean>((close) => (
        <ConfirmationSheet {...confirmation} onClose={close} />
      )).then(Boolean),
    chooseOption: (list) =>
      openSheet((close) => <OptionSheet {...list} onClose={close} />),
    requestText: (entry) =>
      openSheet<boolean>(
        (close) => <TextEntrySheet {...entry} onClose={close} />,
        { holdsInput: true },
      ).then(Boolean),
  };
}
