import { SPACE, TOUCH } from '@/lib/theme/metrics';
import { wash } from '@/lib/theme/palettes';
import { ROW, STACKED, SPREAD, WRAP } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  list: { ...STACKED, paddingHorizontal: SPACE.form, paddingBottom: SPACE.section },
  intro: { gap: SPACE.gap, paddingTop: SPACE.gutter },
  heading: { ...ROW, marginTop: SPACE.form, marginBottom: SPACE.tight },
  headingWords: { flex: 1 },
  line: { paddingVertical: SPACE.hair },
  lineParts: { ...SPREAD, columnGap: SPACE.tight },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  schedule: { ...ROW, gap: SPACE.tight },
  amount: { flexGrow: 1, flexShrink: 1, minHeight: 48, gap: 0 },
  input: { textAlign: 'right', width: TOUCH },
  sign: { alignItems: 'center' },
  signFace: {
    minWidth: 34,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACE.tight,
    borderRadius: 10,
    backgroundColor: wash(palette.brand, 'faint'),
  },
  reading: { alignItems: 'flex-end', paddingTop: SPACE.hair },
  links: { ...WRAP, gap: 0, marginLeft: -SPACE.snug },
  end: { marginTop: SPACE.form },
  keys: ROW,
  keyStrip: { gap: 6 },
  totals: ROW,
  nets: { flex: 1 },
  netFigures: { ...WRAP, columnGap: 12, rowGap: 0 },
  save: { minWidth: 78, flexGrow: 0, marginLeft: 'auto' },
}));
