/** On Android `allowBackup: false` in app.config.ts does this, and react-native-fs is not linked. */
export function excludeDocumentsFromBackups(): Promise<void> {
  return Promise.resolve();
}
