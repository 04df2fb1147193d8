import type { ReactElement } from 'react';
import { Field, type FieldProps } from '../Field';

export function NameField(props: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field label="Name" testID="name-input" autoCapitalize="sentences" returnKeyType="done" {...props} />
  );
}
