import { useState, type ReactElement } from 'react';

import { getLengthError, truncateText } from '@/domain/text';

import { TextField, type TextFieldProps } from './TextField';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'maxLength'> {
  value: string;
  maxCharacterCount: number;
  onSave: (text: string) => void;
}

/** Saves each keystroke. Text past the limit stays in the field, with a message, to be edited. */
export function AutosaveField({
  value,
  maxCharacterCount,
  onSave,
  error,
  ...props
}: AutosaveFieldProps): ReactElement {
  const [typedText, setTypedText] = useState(value);
  const displayedText = truncateText(typedText, maxCharacterCount) === value ? typedText : value;
  const lengthError = getLengthError(displayedText, maxCharacterCount);

  return (
    <TextField
      value={displayedText}
      error={lengthError ? `${lengthError} The rest is not saved.` : error}
      onChangeText={(text) => {
        setTypedText(text);
        onSave(truncateText(text, maxCharacterCount));
      }}
      {...props}
    />
  );
}
