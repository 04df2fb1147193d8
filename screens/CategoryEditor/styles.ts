import { StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme/metrics';
import { ROW, WRAP } from '@/lib/theme/shapes';

export const styles = StyleSheet.create({
  preview: { ...ROW, flexWrap: 'wrap' },
  group: { gap: SPACE.snug, marginTop: SPACE.snug },
  swatches: { ...WRAP, gap: SPACE.tight },
  swatch: { alignItems: 'center' },
  dot: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
  remove: { marginTop: SPACE.inset },
});
