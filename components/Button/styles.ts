import { RADIUS, SPACE, TOUCH } from '@/lib/theme/metrics';
import { wash } from '@/lib/theme/palettes';
import { ROW } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  pill: {
    ...ROW,
    gap: 6,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.snug,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: palette.ink },
  secondary: { backgroundColor: palette.raised, borderColor: palette.outline },
  danger: { backgroundColor: wash(palette.bad, 'faint'), borderColor: palette.bad },
  brand: { backgroundColor: palette.brandFill, minHeight: TOUCH },
  link: { minHeight: TOUCH, paddingHorizontal: SPACE.snug },
  round: { width: TOUCH, height: TOUCH, alignItems: 'center', borderRadius: RADIUS.round },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  filled: { backgroundColor: palette.brandFill },
  bare: {},
}));
