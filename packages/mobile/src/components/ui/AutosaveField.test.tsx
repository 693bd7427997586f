import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AutosaveField } from './AutosaveField';

function StoredField({ onSave }: { onSave: (text: string) => void }) {
  const [value, setValue] = useState('');
  const saveText = (text: string) => {
    setValue(text);
    onSave(text);
  };
  return <AutosaveField label="Title" value={value} maxCharacterCount={5} onSave={saveText} />;
}

test('text past the limit stays in the field and is not saved', () => {
  const onSave = jest.fn();
  render(<StoredField onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Title'), '1234567');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('1234567');
  expect(screen.getByRole('alert')).toHaveTextContent(/Too long by 2 characters/);
  expect(onSave).toHaveBeenLastCalledWith('12345');
});

test('the field follows a value that changes elsewhere', () => {
  const props = { label: 'Title', maxCharacterCount: 80, onSave: jest.fn() };
  render(<AutosaveField {...props} value="Before" />);
  screen.rerender(<AutosaveField {...props} value="From another phone" />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('From another phone');
});
