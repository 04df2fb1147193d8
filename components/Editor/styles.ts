import { RADIUS, READABLE_WIDTH, SPACE } from '@/lib/theme/metrics';
import { ROW, SELF_CONTAINED } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.ground,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    ...ROW,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.form,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  body: { flex: 1, ...SELF_CONTAINED },
  fields: { padding: SPACE.form, gap: SPACE.inset },
}));
