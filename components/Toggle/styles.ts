import { themedStyles } from '@/lib/theme/useTheme';

export const useStyles = themedStyles((palette) => ({
  target: { width: 62, alignItems: 'center' },
  track: {
    width: 40,
    height: 24,
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.underline,
    justifyContent: 'center',
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.brandFill, borderColor: palette.brandFill },
  thumb: { width: 16, height: 16, borderRadius: 8, backgroundColor: palette.inkSoft },
  thumbOn: { backgroundColor: palette.onBrand },
}));
