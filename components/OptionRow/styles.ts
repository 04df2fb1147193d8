import { StyleSheet } from 'react-native';
import { ROW } from '@/lib/theme/shapes';

export const styles = StyleSheet.create({
  row: { ...ROW, gap: 12, minHeight: 48, paddingVertical: 6 },
  words: { flex: 1 },
});
