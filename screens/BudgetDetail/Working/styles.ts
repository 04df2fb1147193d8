import { SPACE } from '@/lib/theme/metrics';
import { SPREAD } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: SPACE.form, paddingBottom: SPACE.form },
  head: { gap: 6, paddingBottom: SPACE.gap },
  line: { ...SPREAD, paddingVertical: SPACE.snug, borderTopWidth: 1, borderTopColor: palette.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  figure: { marginLeft: 'auto' },
}));
