import type { ReactElement, ReactNode } from 'react';

import { DictationBar } from '@/components/dictation/DictationBar';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { getQuestionLengthError } from '@/domain/question';
import { appendText } from '@/domain/text';

interface QuestionFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (question: string) => void;
  /** Shown opposite the microphone button. */
  children?: ReactNode;
}

export function QuestionField({ children, ...props }: QuestionFieldProps): ReactElement {
  const { value, onChangeText } = props;
  return (
    <TextField
      multiline
      isLabelHidden
      error={getQuestionLengthError(value)}
      footer={
        <DictationBar onTranscript={(text) => onChangeText(appendText(value, text))}>
          {children}
        </DictationBar>
      }
      {...props}
    />
  );
}
