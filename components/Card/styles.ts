import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { cardShape } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  card: { ...cardShape(palette), padding: SPACE.inset, gap: SPACE.gap },
  rows: {
    ...cardShape(palette),
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  },
  badge: {
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.round,
    backgroundColor: palette.brandFill,
  },
}));
