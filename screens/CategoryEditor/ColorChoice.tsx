import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { memoControl } from '@/components/memoControl';
import { CATEGORY_COLORS } from '@/lib/domain/colors';
import { usePalette } from '@/lib/theme/useTheme';
import { styles } from './styles';

type Props = { value: string; original: string; onChange: (hex: string) => void };

export const ColorChoice = memoControl(function ColorChoice({ value, original, onChange }: Props) {
  const palette = usePalette();
  // An imported category may have a colour of its own, which stays on offer.
  const isListed = CATEGORY_COLORS.some(({ hex }) => hex === original);
  const colors = isListed ? CATEGORY_COLORS : [{ name: 'Current colour', hex: original }, ...CATEGORY_COLORS];
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {colors.map(({ name, hex }) => (
        <Tap
          key={hex}
          role="radio"
          label={name}
          checked={hex === value}
          onPress={() => onChange(hex)}
          style={styles.swatch}
        >
          <View style={[styles.dot, { backgroundColor: hex }]}>
            {hex === value && <Icon name="checkmark" color={palette.onBrand} />}
          </View>
        </Tap>
      ))}
    </View>
  );
});
