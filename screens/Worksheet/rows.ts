import type { Destination, Layout, Line } from '@/lib/domain/worksheet/layout';

export type Row = Readonly<
  { key: string } & (
    | { type: 'heading'; destination: Destination; hint?: string }
    | { type: 'line'; line: Line; showCategory: boolean }
    | { type: 'links'; destination: Destination; hidden: number }
    | { type: 'easyToForget' }
  )
>;

const lineRow = (line: Line, showCategory: boolean): Row => ({
  key: line.key,
  type: 'line',
  line,
  showCategory,
});

/** Flattens the worksheet for a virtualised list. Every line appears once at most. */
export function rowsOf(
  { sections, easyToForget }: Layout,
  opened: ReadonlySet<string>,
  added: readonly Line[],
): Row[] {
  const rows = sections.flatMap(({ destination, hint, lines, rest }): Row[] => {
    const { key } = destination;
    const shown = [
      ...lines,
      ...(opened.has(key) ? rest : []),
      ...added.filter((line) => line.destination.key === key),
    ];
    return [
      { key: `heading:${key}`, type: 'heading', destination, hint },
      ...shown.map((line) => lineRow(line, false)),
      { key: `links:${key}`, type: 'links', destination, hidden: opened.has(key) ? 0 : rest.length },
    ];
  });
  const onShow = new Set(rows.map((row) => row.key));
  const reminders = easyToForget.filter((line) => !onShow.has(line.key)).map((line) => lineRow(line, true));
  return reminders.length ? [...rows, { key: 'easyToForget', type: 'easyToForget' }, ...reminders] : rows;
}
