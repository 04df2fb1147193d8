import { StyleSheet } from 'react-native';
import { TOUCH } from '@/lib/theme/metrics';

export const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
