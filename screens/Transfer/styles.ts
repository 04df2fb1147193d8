import { StyleSheet } from 'react-native';
import { ROW } from '@/lib/theme/shapes';

export const styles = StyleSheet.create({
  twin: ROW,
  words: { flex: 1 },
});
