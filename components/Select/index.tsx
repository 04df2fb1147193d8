import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { TYPE_SIZES } from '@/lib/theme/metrics';
import { useRoom } from '@/lib/theme/room';
import { usePalette } from '@/lib/theme/useTheme';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Label, Text } from '../Text';
import { memoControl } from '../memoControl';
import { useStyles } from './styles';

export type Option = Readonly<{ value: string; title: string }>;

type Props = {
  label: string;
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
  /** Between the label and the picker. */
  shortcuts?: ReactNode;
  trailing?: ReactNode;
};

/** The platform's picker. On iOS that is a tall wheel, so it waits behind a row. */
export const Select = memoControl(function Select({
  label,
  options,
  value,
  onChange,
  shortcuts,
  trailing,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useRoom();
  const [wheelOpen, setWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const items = useMemo(
    () =>
      options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.title} color={palette.ink} />
      )),
    [options, palette],
  );
  const picker = (
    <Picker
      accessibilityLabel={isWheel ? `${label} options` : label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => chosen !== value && onChange(chosen)}
      dropdownIconColor={palette.inkSoft}
      itemStyle={styles.wheel}
      style={isWheel ? undefined : [styles.picker, { fontSize: TYPE_SIZES.lead * fontScale }]}
    >
      {items}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setWheelOpen(!wheelOpen);
  }

  const title = options.find((option) => option.value === value)?.title;
  return (
    <View>
      <Label aria-hidden>{label}</Label>
      {shortcuts}
      <View style={styles.line}>
        {isWheel ? (
          <Tap
            label={label}
            aria-valuetext={title}
            aria-expanded={wheelOpen}
            onPress={toggleWheel}
            style={styles.row}
          >
            <Text size="lead" medium>
              {title}
            </Text>
            <Icon name={wheelOpen ? 'chevron-up' : 'chevron-down'} />
          </Tap>
        ) : (
          picker
        )}
        {trailing}
      </View>
      {wheelOpen && picker}
    </View>
  );
});
