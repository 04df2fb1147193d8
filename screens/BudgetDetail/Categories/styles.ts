import { RADIUS, SPACE, TOUCH } from '@/lib/theme/metrics';
import { ROW, SPREAD, WRAP } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => {
  // One card is drawn by several rows of the list: a top, any number of middles and a bottom.
  const sides = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingLeft: SPACE.inset,
  };
  const bottom = {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACE.gap,
  };
  return {
    heading: { ...SPREAD, alignContent: 'center', minHeight: TOUCH, paddingLeft: SPACE.tight },
    top: {
      ...sides,
      paddingTop: 12,
      paddingBottom: SPACE.gutter,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    closed: bottom,
    middle: sides,
    footer: { ...sides, ...bottom, paddingRight: SPACE.inset, paddingBottom: SPACE.tight },
    parts: { ...ROW, gap: 0 },
    main: { flex: 1, gap: SPACE.hair },
    ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
    spread: SPREAD,
    name: { ...ROW, flexGrow: 1, flexShrink: 1 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    end: { marginLeft: 'auto', alignItems: 'flex-end' },
    count: { ...ROW, gap: SPACE.tight },
    track: {
      height: 5,
      marginTop: SPACE.gap,
      marginRight: SPACE.inset,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: palette.hairline,
    },
    fill: { height: 5, borderRadius: 3 },
    item: { paddingVertical: SPACE.snug },
    off: { textDecorationLine: 'line-through' },
    periods: {
      ...WRAP,
      columnGap: SPACE.inset,
      rowGap: 0,
      justifyContent: 'space-between',
    },
    subtotal: { ...SPREAD, flex: 1, alignContent: 'center', paddingRight: TOUCH - SPACE.inset },
    links: { ...WRAP, gap: 0, justifyContent: 'space-between', marginHorizontal: -SPACE.snug },
  };
});
