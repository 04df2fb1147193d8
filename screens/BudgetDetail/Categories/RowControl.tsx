import type { ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { Toggle } from '@/components/Toggle';
import { CARD_INSET } from '@/lib/theme/room';

/** What a figure must leave free in a row that ends in a control. */
export const ROW_INSET = CARD_INSET + 46;

type Props = { name: string; on: boolean | undefined; onSwitch: (on: boolean) => void; onMenu: () => void };

/** The end of a row: its menu or, during what-if, its switch. */
export function RowControl({ name, on, onSwitch, onMenu }: Props): ReactElement {
  if (on !== undefined) return <Toggle label={`Include ${name}`} on={on} onChange={onSwitch} />;
  return <IconButton look="bare" icon="ellipsis-vertical" label={`Options for ${name}`} onPress={onMenu} />;
}
