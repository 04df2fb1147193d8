export const BACKUP_FORMAT = 'budget-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE = 'The file is larger than 5 MB, the most that can be imported.';
