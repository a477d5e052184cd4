/** On Android the manifest does this: see `allowBackup` and `withoutAndroidDataExtraction` in app.config.ts. */
export function excludeDocumentsFromBackups(): Promise<void> {
  return Promise.resolve();
}
