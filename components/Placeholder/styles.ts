import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { wash } from '@/lib/theme/palettes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: SPACE.section,
    gap: SPACE.gap,
  },
  halo: {
    width: 84,
    height: 84,
    marginBottom: SPACE.snug,
    borderRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: wash(palette.brand),
  },
  column: { width: '100%', maxWidth: 340 },
  actions: { gap: SPACE.gap, marginTop: SPACE.inset },
}));
