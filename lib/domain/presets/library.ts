import data from '@/assets/data/presets.json';
import type { Budget, Category, Kind } from '../budget';
import { addCategory, type CategoryFields } from '../edits';
import { perObject } from '../memo';
import { ranked, type Terms } from '../search';
import { fold } from '../text';

export type PresetLine = Readonly<{
  name: string;
  /** Payments in a year. */
  times: number;
  /** Other words that find it. */
  also?: readonly string[];
  /** Set on a regional line, which is offered only to budgets that use this currency. */
  currency?: string;
  /** Shown in the worksheet before the rest. */
  common?: boolean;
  /** Its place among the costs that are easy to forget; lower comes first. */
  forgotten?: number;
}>;

export type Preset = Readonly<{
  /** Stored with categories and written to backups, so it never changes. */
  key: string;
  kind: Kind;
  categoryName: string;
  icon: string;
  color: string;
  /** One of the ten that New budget shows first. */
  starter?: boolean;
  hint?: string;
  also?: readonly string[];
  lines: readonly PresetLine[];
}>;

export type StartingSet = Readonly<{ name: string; presets: readonly string[] }>;

export const PRESETS = data.categories as readonly Preset[];
export const STARTING_SETS: readonly StartingSet[] = data.startingSets;

export function presetByKey(key: string | null): Preset | undefined {
  return PRESETS.find((preset) => preset.key === key);
}

export const lineTerms: (line: PresetLine) => Terms = perObject((line: PresetLine) =>
  [line.name, ...(line.also ?? [])].map(fold),
);

const presetTerms = perObject((preset: Preset) => [preset.categoryName, ...(preset.also ?? [])].map(fold));

/** The preset that a category was made from or, failing that, the one with its kind and name. */
export function presetOf(category: Pick<Category, 'name' | 'kind' | 'preset'>): Preset | undefined {
  const remembered = presetByKey(category.preset);
  if (remembered?.kind === category.kind) return remembered;
  const name = fold(category.name);
  return PRESETS.find((preset) => preset.kind === category.kind && presetTerms(preset).includes(name));
}

export function iconOf(category: Pick<Category, 'name' | 'kind' | 'preset'>): string {
  return presetOf(category)?.icon ?? (category.kind === 'income' ? 'cash-outline' : 'pricetag-outline');
}

export function fieldsOfPreset({ key, categoryName, kind, color }: Preset): CategoryFields {
  return { name: categoryName, kind, color, preset: key };
}

/** The budget's category that stands for these fields: by name, or else by preset. */
export function matchingCategory(budget: Budget, fields: CategoryFields): Category | undefined {
  const name = fold(fields.name);
  const preset = presetOf(fields);
  return (
    budget.categories.find((category) => category.kind === fields.kind && fold(category.name) === name) ??
    (preset && budget.categories.find((category) => presetOf(category) === preset))
  );
}

/** Finds that category, or makes it. */
export function ensureCategory(
  budget: Budget,
  fields: CategoryFields,
  newId: () => string,
): [Budget, string] {
  const existing = matchingCategory(budget, fields);
  if (existing) return [budget, existing.id];
  const id = newId();
  return [addCategory(budget, id, fields), id];
}

/** A preset's general lines, and its regional lines for these currencies. */
export function linesFor(preset: Preset, currencies: readonly string[]): PresetLine[] {
  return preset.lines.filter((line) => !line.currency || currencies.includes(line.currency));
}

/** Finds presets by their own names and by their lines, so "petrol" finds Transport. */
export function searchPresets(typed: string): Preset[] {
  const entries = PRESETS.map((preset) => ({
    preset,
    terms: [...presetTerms(preset), ...preset.lines.flatMap(lineTerms)],
  }));
  return ranked(entries, typed).map(({ preset }) => preset);
}
