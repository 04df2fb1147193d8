import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { announce } from '@/lib/platform/host';
import { Text, type Props as TextProps } from '../Text';

/** An error, shown in place and read out when it appears. */
export function Problem({ message, ...rest }: TextProps & { message: string }): ReactElement {
  useEffect(() => {
    // A browser reads an alert by itself.
    if (Platform.OS !== 'web') announce(message);
  }, [message]);
  return (
    <Text role="alert" size="small" tone="bad" {...rest}>
      {message}
    </Text>
  );
}
