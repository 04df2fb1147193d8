import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { wash } from '@/lib/theme/palettes';
import { usePalette } from '@/lib/theme/useTheme';
import { styles } from './styles';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

export const Icon = memo(function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.inkSoft} aria-hidden />;
});

/** `name` may come from the preset library, whose icons a test checks. */
export const IconTile = memo(function IconTile({
  name,
  color,
}: {
  name: string;
  color: string;
}): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: wash(color) }]}>
      <Icon name={name as IconName} color={color} />
    </View>
  );
});
