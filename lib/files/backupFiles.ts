import { FILE_TOO_LARGE, MAX_BACKUP_BYTES } from '@/lib/domain/backup/format';

export const JSON_TYPE = 'application/json';

export type PickedFile = Readonly<{ name: string } & ({ bytes: Uint8Array } | { problem: string })>;

/** Where the iPad's share popover points. */
export type Anchor = Readonly<{ x: number; y: number; width: number; height: number }>;

export interface BackupFiles {
  /** Undefined when the user cancels. */
  pickJson(): Promise<PickedFile | undefined>;
  /** Returns the address to hand to `share`. */
  writeCache(name: string, text: string): Promise<string>;
  /** "offered" covers a dismissed share sheet too: neither system tells it from a finished one. */
  share(uri: string, anchor: Anchor): Promise<'offered' | 'unavailable'>;
  clearCache(): Promise<void>;
}

/** Reads a picked file, unless its size alone rules it out. */
export async function readIfSmall(
  name: string,
  size: number,
  read: () => Promise<Uint8Array>,
): Promise<PickedFile> {
  return size > MAX_BACKUP_BYTES ? { name, problem: FILE_TOO_LARGE } : { name, bytes: await read() };
}
