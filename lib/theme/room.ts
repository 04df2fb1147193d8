import { createContext, useContext } from 'react';

/** The width of the column that content is drawn in, and how large the user wants text. */
export type Room = Readonly<{ width: number; fontScale: number }>;

/** A card's gutter, border and padding on both sides. */
export const CARD_INSET = 64;

export const RoomContext = createContext<Room>({ width: 390, fontScale: 1 });

export function useRoom(): Room {
  return useContext(RoomContext);
}

/** The width of a figure at font size 1, from Inter Medium's tabular glyphs, erring on the wide side. */
export function figureWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (/[\d$−+]/.test(character)) width += 0.65;
    else if (/[.,'’\s]/.test(character)) width += 0.3;
    else width += /[MW₩]/.test(character) ? 1.02 : 0.78;
  }
  return width;
}
