import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { Input, type InputProps } from '.';

export function SearchInput(props: InputProps): ReactElement {
  return (
    <Input
      prefix={<Icon name="search" />}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
