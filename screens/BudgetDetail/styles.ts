import { StyleSheet } from 'react-native';
import { READABLE_WIDTH, SPACE } from '@/lib/theme/metrics';
import { STACKED } from '@/lib/theme/shapes';

export const SIDE_PANE_WIDTH = 400;

export const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIDE_PANE_WIDTH + READABLE_WIDTH + 120,
    alignSelf: 'center',
  },
  side: { width: SIDE_PANE_WIDTH, flexGrow: 0, flexShrink: 0 },
  sideContent: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.inset },
  list: { flex: 1 },
  listContent: { ...STACKED, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: SPACE.gap,
    rowGap: SPACE.tight,
  },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.tight,
    paddingVertical: 6,
    paddingHorizontal: 3,
  },
  filters: { gap: SPACE.gap, marginTop: SPACE.gap },
  nothing: { padding: SPACE.section },
});
