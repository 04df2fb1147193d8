import { RADIUS, SPACE, TOUCH } from '@/lib/theme/metrics';
import { ROW, SPREAD } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  input: { fontVariant: ['tabular-nums'] },
  sign: { flexShrink: 0 },
  keys: { ...ROW, gap: 6 },
  key: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  below: { ...SPREAD, alignItems: 'flex-start', rowGap: SPACE.tight, paddingTop: 6 },
  reading: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH, justifyContent: 'center' },
}));
