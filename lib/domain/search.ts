import { fold } from './text';

/** Folded texts that find an entry: its name, then its other words. */
export type Terms = readonly string[];

const NO_MATCH = Infinity;

function closeness(term: string, query: string): number {
  const at = term.indexOf(query);
  if (at < 0) return NO_MATCH;
  if (at === 0) return term.length === query.length ? 0 : 2;
  if (term.includes(` ${query}`) || term.includes(`(${query}`)) return 4;
  // One or two Latin letters occur inside too many words to mean anything.
  return /^[a-z]{1,2}$/.test(query) ? NO_MATCH : 6;
}

/** Entries that match, closest first. Equally close ones keep their order. */
export function ranked<T extends { terms: Terms }>(entries: readonly T[], typed: string): T[] {
  const query = fold(typed);
  if (!query) return [...entries];
  const found: { entry: T; rank: number }[] = [];
  for (const entry of entries) {
    let rank = NO_MATCH;
    entry.terms.forEach((term, index) => {
      rank = Math.min(rank, closeness(term, query) + (index ? 1 : 0));
    });
    if (rank !== NO_MATCH) found.push({ entry, rank });
  }
  return found.sort((a, b) => a.rank - b.rank).map(({ entry }) => entry);
}
