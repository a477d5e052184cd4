import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import type { FileReader, FileTree, FileWriter } from '../../ports/files';
import { getStoreUri, prepareOutputFile } from './fileStore';
import { openLocalReader } from './localFileTree';
import { splitPath } from './paths';

/** With any other type, a provider can append its own extension to the name. */
const MIME_TYPE = 'application/octet-stream';
/** The provider of internal storage, SD cards and USB drives. Its URIs end in the document's name. */
const EXTERNAL_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';
const LOCAL_COPY_DIRECTORY = 'cache/pickedDocuments';

type Document = File | Directory;

interface Listing {
  directory: Directory;
  documentsByName: Map<string, Document>;
}

/**
 * A tree of Android's Storage Access Framework. A document's URI can be learnt only by listing its directory, which is
 * slow, or by creating it. So each directory is listed at most once, and changes by other apps are not seen after that.
 */
export function createDocumentTree(root: Directory): FileTree {
  const listingsByPath = new Map<string, Listing>();

  function findListing(path: string): Listing | undefined {
    if (!listingsByPath.has(path)) {
      const directory = path === '' ? root : findDocument(path);
      if (!(directory instanceof Directory)) return undefined;
      listingsByPath.set(path, { directory, documentsByName: listDocuments(directory) });
    }
    return listingsByPath.get(path);
  }

  function findDocument(path: string): Document | undefined {
    const { directory, name } = splitPath(path);
    return findListing(directory)?.documentsByName.get(name);
  }

  function createDocument<T extends Document>(path: string, createIn: (parent: Directory, name: string) => T): T {
    const { directory, name } = splitPath(path);
    const listing = findListing(directory) ?? createDirectory(directory);
    const document = createIn(listing.directory, name);
    // The provider ignores case, and resolves a clash by renaming the new document.
    if (hasNameInUri(document) && parseDocumentName(document) !== name) {
      document.delete();
      throw new Error(`Cannot create ${path}: the document provider renamed it to ${parseDocumentName(document)}`);
    }
    listing.documentsByName.set(name, document);
    return document;
  }

  function createDirectory(path: string): Listing {
    const directory = createDocument(path, (parent, name) => parent.createDirectory(name));
    const listing: Listing = { directory, documentsByName: new Map() };
    listingsByPath.set(path, listing);
    return listing;
  }

  async function deleteFile(path: string): Promise<void> {
    const file = findDocument(path);
    if (!(file instanceof File)) return;
    file.delete();
    const { directory, name } = splitPath(path);
    findListing(directory)?.documentsByName.delete(name);
  }

  function listNames(directory: string, documentClass: typeof File | typeof Directory): string[] {
    const entries = [...(findListing(directory)?.documentsByName ?? [])];
    return entries.filter(([, document]) => document instanceof documentClass).map(([name]) => name);
  }

  return {
    listFileNames: async (directory) => listNames(directory, File),
    listDirectoryNames: async (directory) => listNames(directory, Directory),
    async openReader(path) {
      const file = findDocument(path);
      if (!(file instanceof File && file.exists)) throw new Error(`File does not exist: ${path}`);
      return openDocumentReader(file);
    },
    async openWriter(path) {
      // Providers do not reliably truncate a document that is opened for writing.
      await deleteFile(path);
      return openDocumentWriter(createDocument(path, (parent, name) => parent.createFile(name, MIME_TYPE)));
    },
    deleteFile,
  };
}

/** Deletes the copies of readers that were open when the process was killed. */
export async function deleteLocalDocumentCopies(): Promise<void> {
  const directory = new Directory(getStoreUri(LOCAL_COPY_DIRECTORY));
  if (directory.exists) directory.delete();
}

function hasNameInUri(document: Document): boolean {
  return document.uri.startsWith(EXTERNAL_STORAGE_URI_PREFIX);
}

/**
 * The URI ends in the encoded document ID `<volume>:<path>`. In the root of a volume, such as a USB drive,
 * expo-file-system's `name` includes that prefix.
 */
function parseDocumentName({ uri }: Document): string {
  const documentId = decodeURIComponent(splitPath(uri.replace(/\/$/, '')).name);
  return splitPath(documentId.slice(documentId.indexOf(':') + 1)).name;
}

function listDocuments(directory: Directory): Map<string, Document> {
  const documents = directory.list();
  // expo-file-system derives `name` from the URI. Only `info` has display names, at several queries per document.
  const names = hasNameInUri(directory) ? documents.map(parseDocumentName) : (directory.info().files ?? []);
  if (names.length !== documents.length) throw new Error(`Directory changed while it was listed: ${directory.uri}`);
  return new Map(documents.map((document, index) => [names[index]!, document]));
}

/**
 * Reads a local copy, made at the first read. A provider need not support seeking, and expo-file-system 57 drops the
 * ParcelFileDescriptor behind a document's `FileHandle`, so any garbage collection can close that handle.
 */
function openDocumentReader(document: File): FileReader {
  const localCopy = prepareOutputFile(`${LOCAL_COPY_DIRECTORY}/${randomUUID()}`);
  let copying: Promise<void> | null = null;
  let localReader: FileReader | null = null;
  return {
    sizeBytes: document.size,
    async readBytes(startOffset, endOffset) {
      await (copying ??= document.copy(localCopy));
      localReader ??= openLocalReader(localCopy);
      return localReader.readBytes(startOffset, endOffset);
    },
    async close() {
      await localReader?.close();
      if (localCopy.exists) localCopy.delete();
    },
  };
}

/** Opens the document anew for each write, because its `FileHandle` is unreliable; see `openDocumentReader`. */
function openDocumentWriter(document: File): FileWriter {
  let sizeBytes = 0;
  return {
    async writeBytes(bytes, offset) {
      if (offset !== sizeBytes) throw new RangeError(`offset must be the file size ${sizeBytes}, received ${offset}`);
      document.write(bytes, { append: true });
      sizeBytes += bytes.byteLength;
    },
    close: () => Promise.resolve(),
  };
}
