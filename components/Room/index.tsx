import { useMemo, type ReactElement, type ReactNode } from 'react';
import { RoomContext, useRoom } from '@/lib/theme/room';

type Props = { maxWidth?: number; maxFontScale?: number; children: ReactNode };

/** Tells its children that they have a narrower column, or less leave to grow, than the window gives. */
export function Room({ maxWidth = Infinity, maxFontScale = Infinity, children }: Props): ReactElement {
  const outer = useRoom();
  const width = Math.min(outer.width, maxWidth);
  const fontScale = Math.min(outer.fontScale, maxFontScale);
  const room = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  return <RoomContext value={room}>{children}</RoomContext>;
}
