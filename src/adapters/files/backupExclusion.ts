import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/**
 * Keeps the document directory, which holds the media, the pending files and the SQLite directory, out of iOS backups.
 * Expo has no API for this; `mkdir` also sets the attribute on a directory that exists.
 */
export function excludeDocumentsFromBackups(): Promise<void> {
  return mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });
}
