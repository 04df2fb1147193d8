import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/lib/theme/metrics';
import { COLUMN } from './styles';

/** For the content of a screen that scrolls to its bottom edge: one column, clear of the home bar. */
export function usePageStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    ...COLUMN,
    padding: SPACE.gutter,
    paddingTop: SPACE.form,
    paddingBottom: bottom + SPACE.section,
    gap: SPACE.gap,
  };
}
