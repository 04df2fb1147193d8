import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
