import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/ui/Button';
import { TextField } from 'components/ui/TextField';
import { useSingleFlight } from 'hooks/common/useSingleFlight';

import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';

export interface TextEntry {
  title: string;
  label: string;
  initialText?: string;
  placeholder?: string;
  submitLabel?: string;
  maxLength: number;
  isMultiline?: boolean;
  isEmptyAllowed?: boolean;
  /** Returns the error to show beside the field, or null when the text is valid. */
  validateText?: (text: string) => string | null;
  /** Receives the trimmed text. When it rejects, the sheet stays open with the text and an error. */
  onSubmit: (text: string) => Promise<unknown>;
}

interface Props extends TextEntry {
  onClose: (isSubmitted: boolean) => void;
}

export function TextEntrySheet({
  title,
  label,
  initialText = '',
  placeholder,
  submitLabel,
  maxLength,
  isMultiline,
  isEmptyAllowed,
  validateText,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const [submitText, isSubmitting] = useSingleFlight(async () => {
    if (text.trim() === '' && !isEmptyAllowed)
      return setError(t('common.textRequired'));
    const validationError = validateText?.(text);
    if (validationError) return setError(validationError);
    await onSubmit(text.trim()).then(
      () => onClose(true),
      () => setError(t('common.saveFailed')),
    );
  });

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        isDestructive
        onClose={(isDiscarded) =>
          isDiscarded ? onClose(false) : setIsConfirmingDiscard(false)
        }
      />
    );
  }

  return (
    <Sheet
      title={title}
      onDismiss={() =>
        text === initialText ? onClose(false) : setIsConfirmingDiscard(true)
      }
    >
      <TextField
        label={label}
        value={text}
        error={error}
        placeholder={placeholder}
        maxLength={maxLength}
        multiline={isMultiline}
        autoFocus
        selectTextOnFocus={!isMultiline}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={isMultiline ? undefined : () => submitText()}
      />
      <Button
        label={submitLabel ?? t('common.save')}
        isBusy={isSubmitting}
        onPress={submitText}
      />
    </Sheet>
  );
}
