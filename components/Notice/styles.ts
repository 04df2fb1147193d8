import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { ROW } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  // Only the Undo button takes touches, so a notice never blocks what is under it.
  notice: {
    ...ROW,
    minHeight: 48,
    maxWidth: '92%',
    paddingHorizontal: SPACE.inset,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.brandInk,
    backgroundColor: palette.raised,
    pointerEvents: 'box-none',
  },
  failed: { borderColor: palette.bad },
  words: { flexShrink: 1, pointerEvents: 'none' },
}));
