import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/lib/theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Tap, type Props as TapProps } from '../Tap';
import { Text, type Tone } from '../Text';
import { useToneStyles } from '../Text/styles';
import { memoControl } from '../memoControl';
import { useStyles } from './styles';

const TONES = {
  primary: 'onInk',
  secondary: 'ink',
  danger: 'bad',
  brand: 'onBrand',
  link: 'brand',
} as const satisfies Record<string, Tone>;

export type ButtonLook = keyof typeof TONES;

type Props = Omit<TapProps, 'label'> & {
  title: string;
  /** The accessible name, where the title alone would not tell it from its neighbours. */
  label?: string;
  look?: ButtonLook;
  icon?: IconName;
  grow?: boolean;
  busy?: boolean;
};

export const Button = memoControl(function Button({
  title,
  label = title,
  look = 'primary',
  icon,
  grow,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { color } = useToneStyles()[TONES[look]];
  return (
    <Tap
      label={label}
      aria-busy={busy}
      {...rest}
      style={[styles.pill, styles[look], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text medium centered tone={TONES[look]} size={look === 'link' ? 'small' : 'body'}>
        {title}
      </Text>
    </Tap>
  );
});

type IconButtonProps = TapProps & { label: string; icon: IconName; look?: 'outlined' | 'filled' | 'bare' };

export const IconButton = memoControl(function IconButton({
  icon,
  look = 'outlined',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = { outlined: palette.ink, filled: palette.onBrand, bare: palette.inkSoft }[look];
  return (
    <Tap {...rest} style={[styles.round, styles[look], style]}>
      <Icon name={icon} color={color} />
    </Tap>
  );
});
