import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS, LINE_HEIGHT, TYPE_SIZES, type TypeSize } from '@/lib/theme/metrics';
import { themedStyles } from '@/lib/theme/useTheme';

export const useToneStyles = themedStyles((palette) => ({
  ink: { color: palette.ink },
  soft: { color: palette.inkSoft },
  brand: { color: palette.brandInk },
  good: { color: palette.good },
  bad: { color: palette.bad },
  warning: { color: palette.warning },
  onInk: { color: palette.ground },
  onBrand: { color: palette.onBrand },
}));

export const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular, flexShrink: 1, minWidth: 0 },
  medium: { fontFamily: FONTS.medium, flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.7 },
});

const sizeStyles = new Map<string, TextStyle>();

export function sizeStyle(size: TypeSize, fontScale: number): TextStyle {
  const key = `${size}${fontScale}`;
  const fontSize = TYPE_SIZES[size] * fontScale;
  const style =
    sizeStyles.get(key) ??
    StyleSheet.create({ text: { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) } }).text;
  sizeStyles.set(key, style);
  return style;
}
