import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MANUAL_FONT_SCALE } from '@/lib/platform/host';
import { DARK, LIGHT } from '@/lib/theme/palettes';
import { RoomContext } from '@/lib/theme/room';
import { PaletteContext } from '@/lib/theme/useTheme';

/** Follows the system's palette, text size and window. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = useMemo(
    () => ({ width: width - left - right, fontScale: fontScale * MANUAL_FONT_SCALE }),
    [width, left, right, fontScale],
  );
  return (
    <PaletteContext value={palette}>
      <StatusBar style="auto" />
      <RoomContext value={room}>{children}</RoomContext>
    </PaletteContext>
  );
}
