import { useNavigation } from '@react-navigation/native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, READABLE_WIDTH, SPACE, TOUCH } from '@/lib/theme/metrics';
import { IconButton } from '../Button';
import { Room } from '../Room';
import { Text } from '../Text';
import { useStyles } from './styles';

const LONG_TITLE = 24;

type Props = {
  title: string;
  /** Takes the place of the Back button. */
  leading?: ReactNode;
  /** Round buttons at the header's end. */
  actions?: ReactElement[];
  /** Lets the content use the whole window, not one readable column. */
  wide?: boolean;
  children: ReactNode;
};

export function Screen({ title, leading, actions, wide, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const edges = {
    paddingTop: top + SPACE.gap,
    paddingLeft: left + SPACE.gutter,
    paddingRight: right + SPACE.gutter,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Room maxFontScale={BAR_FONT_SCALE}>
        <View style={[styles.header, edges]}>
          <View style={styles.side}>
            {leading ?? <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
          </View>
          <Text
            medium
            centered
            heading={1}
            size={title.length > LONG_TITLE ? 'small' : 'body'}
            numberOfLines={3}
          >
            {title}
          </Text>
          <View style={[styles.side, styles.sideEnd, { minWidth: Children.count(actions) * (TOUCH + 6) }]}>
            {actions}
          </View>
        </View>
      </Room>
      <View style={[styles.body, { paddingLeft: left, paddingRight: right }]}>
        <Room maxWidth={wide ? undefined : READABLE_WIDTH}>{children}</Room>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Stays at the bottom, above the keyboard and clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Room maxFontScale={BAR_FONT_SCALE}>
      <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACE.gap) }]}>
        <View style={styles.barContent}>{children}</View>
      </View>
    </Room>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().buttons}>{children}</View>;
}
