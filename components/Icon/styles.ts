import { StyleSheet } from 'react-native';
import { RADIUS } from '@/lib/theme/metrics';

export const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
