import { requireNativeModule } from 'expo';

interface DocumentEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
}

/** modules/document-listing, which exists only on Android. */
interface DocumentListingModule {
  listChildren(directoryUri: string): Promise<DocumentEntry[]>;
}

/**
 * Lists a directory of the Storage Access Framework with one query, off the JS thread. expo-file-system gives display
 * names only through `Directory.info`, which walks the directory's whole tree on the JS thread.
 */
export function listChildDocuments(directoryUri: string): Promise<DocumentEntry[]> {
  return requireNativeModule<DocumentListingModule>('DocumentListing').listChildren(directoryUri);
}
