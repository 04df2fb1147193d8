import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatDifference, formatMoney, speakMoney } from '@/lib/domain/money/format';
import { TYPE_SIZES } from '@/lib/theme/metrics';
import { CARD_INSET, figureWidth, useRoom } from '@/lib/theme/room';
import { Text, type Props as TextProps } from '../Text';
import { styles } from './styles';

export type Props = Pick<TextProps, 'size' | 'tone' | 'style' | 'testID'> & {
  minor: bigint | number;
  currency: string;
  /** Shows a plus sign on a gain. */
  signed?: boolean;
  /** How much of the column's width is taken by whatever always stands beside the figure. */
  inset?: number;
};

// A browser reads the label of plain text only if it has a role that stands for its content.
const SPOKEN_AS_LABEL = Platform.OS === 'web' ? 'img' : undefined;

/** An amount, whole and on one line. It shrinks only when it is wider than its whole column. */
export function Figure({
  minor,
  currency,
  signed,
  size = 'body',
  tone,
  inset = CARD_INSET,
  style,
  testID,
}: Props): ReactElement {
  const { width, fontScale } = useRoom();
  const text = signed ? formatDifference(minor, currency) : formatMoney(minor, currency);
  const fontSize = Math.floor((width - inset) / figureWidth(text));
  const tooWide = fontSize < TYPE_SIZES[size] * fontScale;
  return (
    <Text
      medium
      size={size}
      tone={tone ?? (minor < 0 ? 'bad' : 'ink')}
      testID={testID}
      role={SPOKEN_AS_LABEL}
      aria-label={(signed && minor > 0 ? 'plus ' : '') + speakMoney(minor, currency)}
      style={[styles.figure, tooWide && { fontSize, lineHeight: Math.round(fontSize * 1.32) }, style]}
    >
      {text}
    </Text>
  );
}
