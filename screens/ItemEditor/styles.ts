import { SPACE } from '@/lib/theme/metrics';
import { WRAP } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.snug },
  periods: { ...WRAP, gap: SPACE.gap },
  period: { minWidth: '47%' },
  net: { ...WRAP, justifyContent: 'center', columnGap: 6, rowGap: 0 },
  newCategory: {
    gap: SPACE.tight,
    paddingLeft: SPACE.gutter,
    borderLeftWidth: 2,
    borderLeftColor: palette.brand,
  },
}));
