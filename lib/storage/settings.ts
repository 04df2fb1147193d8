import { isCurrency } from '@/lib/domain/money/currencies';

export type AppSettings = Readonly<{ schemaVersion: number; defaultCurrency: string }>;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const KEY = 'budget-settings';

export const DEFAULT_SETTINGS: AppSettings = { schemaVersion: 1, defaultCurrency: 'USD' };

/** Unreadable settings give the defaults: a lost preference must not lock anyone out of their budgets. */
export async function loadSettings(storage: KeyValueStore): Promise<AppSettings> {
  try {
    const { defaultCurrency } = JSON.parse((await storage.getItem(KEY)) ?? '{}') as Partial<AppSettings>;
    return isCurrency(defaultCurrency) ? { ...DEFAULT_SETTINGS, defaultCurrency } : DEFAULT_SETTINGS;
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage: KeyValueStore, settings: AppSettings): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(settings));
}

export function clearSettings(storage: KeyValueStore): Promise<void> {
  return storage.removeItem(KEY);
}
