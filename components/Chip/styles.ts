import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { ROW, WRAP } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  chip: {
    ...ROW,
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  group: WRAP,
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.form },
  stripContent: { gap: SPACE.snug, paddingHorizontal: SPACE.form },
}));
