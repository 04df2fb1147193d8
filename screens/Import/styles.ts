import { StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme/metrics';

export const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.gap },
  head: { gap: SPACE.gap },
});
