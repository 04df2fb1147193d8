import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_FONT_SCALE, READABLE_WIDTH, SPACE } from '@/lib/theme/metrics';
import { Button, IconButton } from '../Button';
import { hideNotice } from '../Notice/notices';
import { Problem } from '../Problem';
import { Room } from '../Room';
import { BottomBar } from '../Screen';
import { Text } from '../Text';
import { useStyles } from './styles';

type Props = { title: string; failure?: string; footer: ReactNode; children: ReactNode };

const Heading = memo(function Heading({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Room maxFontScale={BAR_FONT_SCALE}>
      <View style={useStyles().header}>
        <Text size="title" medium heading={1}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      </View>
    </Room>
  );
});

/** The tall sheet that every editor is drawn in. */
export function Editor({ title, failure, footer, children }: Props): ReactElement {
  const styles = useStyles();

  const { top, left, right } = useSafeAreaInsets();
  // A notice would cover the footer, and its Undo would change the budget under the editor.
  useEffect(hideNotice, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: top + SPACE.gap, paddingLeft: left, paddingRight: right }]}
    >
      <Room maxWidth={READABLE_WIDTH}>
        <View style={styles.sheet}>
          <Heading title={title} />
          <View style={styles.body}>{children}</View>
          <BottomBar>
            {failure ? <Problem message={failure} centered /> : null}
            {footer}
          </BottomBar>
        </View>
      </Room>
    </KeyboardAvoidingView>
  );
}

export function Fields({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().fields}>
      {children}
    </ScrollView>
  );
}

export function SaveButton({ valid, onPress }: { valid: boolean; onPress: () => unknown }): ReactElement {
  return <Button title="Save" grow disabled={!valid} onPress={onPress} />;
}
