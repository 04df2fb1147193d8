import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './styles';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** A card that holds option rows. */
export function RowGroup(props: ViewProps): ReactElement {
  return <View {...props} style={useStyles().rows} />;
}

export function Badge({ title }: { title: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text size="tiny" medium tone="onBrand">
        {title}
      </Text>
    </View>
  );
}
