import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { cardShape, ROW, SPREAD, WRAP } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  summary: { gap: 12, paddingTop: SPACE.section },
  hero: { alignItems: 'center' },
  heroFigure: { letterSpacing: -1.5 },
  tiles: { ...WRAP, alignItems: 'stretch', gap: SPACE.gap, marginTop: SPACE.tight },
  tile: {
    ...cardShape(palette),
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    gap: SPACE.hair,
    paddingVertical: 12,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.chip,
    borderColor: palette.hairline,
  },
  toggles: { justifyContent: 'center' },
  card: { paddingVertical: 6, gap: 0 },
  currencyHead: { ...SPREAD, paddingVertical: 6 },
  currencyName: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  end: { alignItems: 'flex-end', marginLeft: 'auto' },
  stats: { ...WRAP, rowGap: 0, justifyContent: 'space-between' },
  centered: { textAlign: 'center' },
  aside: { paddingBottom: SPACE.snug },
  hint: { ...ROW, gap: 6, justifyContent: 'flex-start' },
  table: { paddingTop: SPACE.gap },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: SPREAD,
}));
