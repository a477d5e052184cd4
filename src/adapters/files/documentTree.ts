import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import type { FileReader, FileTree, FileWriter } from '../../ports/files';
import { listChildDocuments } from './documentListing';
import { getStoreUri, prepareOutputFile } from './fileStore';
import { computeLocalSha256, openLocalReader } from './localFileTree';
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
  // Overlapping calls would list or create one directory twice.
  const mutex = new Mutex();

  async function findListing(path: string): Promise<Listing | undefined> {
    if (!listingsByPath.has(path)) {
      const directory = path === '' ? root : await findDocument(path);
      if (!(directory instanceof Directory)) return undefined;
      listingsByPath.set(path, { directory, documentsByName: await listDocuments(directory) });
    }
    return listingsByPath.get(path);
  }

  async function findDocument(path: string): Promise<Document | undefined> {
    const { directory, name } = splitPath(path);
    return (await findListing(directory))?.documentsByName.get(name);
  }

  async function createDocument<T extends Document>(
    path: string,
    createIn: (parent: Directory, name: string) => T,
  ): Promise<T> {
    const { directory, name } = splitPath(path);
    const listing = (await findListing(directory)) ?? (await createDirectory(directory));
    const document = createIn(listing.directory, name);
    // The provider ignores case, and resolves a name collision by renaming the new document.
    if (hasNameInUri(document) && parseDocumentName(document) !== name) {
      document.delete();
      throw new Error(`Cannot create ${path}: the document provider renamed it to ${parseDocumentName(document)}`);
    }
    listing.documentsByName.set(name, document);
    return document;
  }

  async function createDirectory(path: string): Promise<Listing> {
    const directory = await createDocument(path, (parent, name) => parent.createDirectory(name));
    const listing: Listing = { directory, documentsByName: new Map() };
    listingsByPath.set(path, listing);
    return listing;
  }

  async function deleteFile(path: string): Promise<void> {
    const file = await findDocument(path);
    if (!(file instanceof File)) return;
    file.delete();
    const { directory, name } = splitPath(path);
    listingsByPath.get(directory)?.documentsByName.delete(name);
  }

  async function openWriter(path: string): Promise<FileWriter> {
    // Providers do not reliably truncate a document that is opened for writing.
    await deleteFile(path);
    return openDocumentWriter(await createDocument(path, (parent, name) => parent.createFile(name, MIME_TYPE)));
  }

  async function listNames(directory: string, documentClass: typeof File | typeof Directory): Promise<string[]> {
    const listing = await mutex.runExclusive(() => findListing(directory));
    const entries = [...(listing?.documentsByName ?? [])];
    return entries.filter(([, document]) => document instanceof documentClass).map(([name]) => name);
  }

  async function getExistingFile(path: string): Promise<File> {
    const file = await mutex.runExclusive(() => findDocument(path));
    if (!(file instanceof File && file.exists)) throw new Error(`File does not exist: ${path}`);
    return file;
  }

  return {
    listFileNames: (directory) => listNames(directory, File),
    listDirectoryNames: (directory) => listNames(directory, Directory),
    openReader: async (path) => openDocumentReader(await getExistingFile(path)),
    computeSha256: async (path) => computeDocumentSha256(await getExistingFile(path)),
    openWriter: (path) => mutex.runExclusive(() => openWriter(path)),
    deleteFile: (path) => mutex.runExclusive(() => deleteFile(path)),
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

async function listDocuments(directory: Directory): Promise<Map<string, Document>> {
  const entries = await listChildDocuments(directory.uri);
  return new Map(entries.map(({ uri, name, isDirectory }) => [name, isDirectory ? new Directory(uri) : new File(uri)]));
}

function prepareLocalCopy(): File {
  return prepareOutputFile(`${LOCAL_COPY_DIRECTORY}/${randomUUID()}`);
}

/** react-native-fs hashes only local files. */
async function computeDocumentSha256(document: File): Promise<string> {
  const localCopy = prepareLocalCopy();
  try {
    await document.copy(localCopy);
    return await computeLocalSha256(localCopy.uri);
  } finally {
    if (localCopy.exists) localCopy.delete();
  }
}

/**
 * Reads a local copy, made at the first read. A provider need not support seeking, and expo-file-system 57 drops the
 * ParcelFileDescriptor behind a document's `FileHandle`, so any garbage collection can close that handle.
 */
function openDocumentReader(document: File): FileReader {
  const localCopy = prepareLocalCopy();
  let pendingCopy: Promise<void> | null = null;
  let localReader: FileReader | null = null;
  return {
    sizeBytes: document.size,
    async readBytes(startOffset, endOffset) {
      await (pendingCopy ??= document.copy(localCopy));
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
