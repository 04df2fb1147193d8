import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '../Tap';
import { memoControl } from '../memoControl';
import { useStyles } from './styles';

/** A switch with a full-size touch target, which the platform's own lacks in a browser. */
export const Toggle = memoControl(function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tap role="switch" label={label} checked={on} onPress={() => onChange(!on)} style={styles.target}>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tap>
  );
});
