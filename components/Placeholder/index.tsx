import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePalette } from '@/lib/theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './styles';

type Props = { icon: IconName; title: string; message?: string; level?: 1 | 2; children?: ReactNode };

/** Fills a screen that has nothing to show, and says what to do next. */
export function Placeholder({ icon, title, message, level = 2, children }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      <View style={styles.halo}>
        <Icon name={icon} size={36} color={palette.brandInk} />
      </View>
      <Text size="title" medium centered heading={level} style={styles.column}>
        {title}
      </Text>
      {message ? (
        <Text tone="soft" centered style={styles.column}>
          {message}
        </Text>
      ) : null}
      <View style={[styles.column, styles.actions]}>{children}</View>
    </ScrollView>
  );
}
