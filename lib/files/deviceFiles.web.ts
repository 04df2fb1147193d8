import { getDocumentAsync } from 'expo-document-picker';
import { JSON_TYPE, readIfSmall, type BackupFiles } from './backupFiles';

/** A browser's cache is the page's memory: file names by Blob address. */
const cached = new Map<string, string>();

export const deviceFiles: BackupFiles = {
  async pickJson() {
    const asset = (await getDocumentAsync({ type: [JSON_TYPE, '.json'], base64: false })).assets?.[0];
    if (!asset?.file) return undefined;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return readIfSmall(file.name, file.size, async () => new Uint8Array(await file.arrayBuffer()));
  },

  async writeCache(name, text) {
    const uri = URL.createObjectURL(new Blob([text], { type: JSON_TYPE }));
    cached.set(uri, name);
    return uri;
  },

  async share(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: cached.get(uri) }).click();
    return 'offered';
  },

  async clearCache() {
    for (const uri of cached.keys()) URL.revokeObjectURL(uri);
    cached.clear();
  },
};
