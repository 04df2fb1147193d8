import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { wash } from '@/lib/theme/palettes';
import { usePalette } from '@/lib/theme/useTheme';
import { Icon } from '../Icon';
import { Tap, type Props as TapProps } from '../Tap';
import { Text } from '../Text';
import { memoControl } from '../memoControl';
import { useStyles } from './styles';

type Props = Omit<TapProps, 'label'> & {
  title: string;
  label?: string;
  color?: string;
  faded?: boolean;
  /** For a button that stays pressed; a checkbox or radio has `checked`. */ selected?: boolean;
};

export const Chip = memoControl(function Chip({
  title,
  label = title,
  color,
  faded,
  selected,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tint = color ?? palette.brandInk;
  const on = rest.checked ?? selected;
  return (
    <Tap
      label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      {...rest}
      style={[styles.chip, on && { borderColor: tint, backgroundColor: wash(tint) }, style]}
    >
      {on || faded ? (
        <Icon name="checkmark" size={14} color={faded ? undefined : tint} />
      ) : (
        color && <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <Text size="small" medium tone={faded ? 'soft' : 'ink'}>
        {title}
      </Text>
    </Tap>
  );
});

/** Chips that wrap. */
export function ChipGroup({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().group, style]} />;
}

/** One line of chips that scrolls sideways, to the edges of a form. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}
