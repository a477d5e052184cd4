// Models expo-file-system 57 and its legacy module, with `file://` URIs and Android's Storage Access Framework.
import { isIos } from '../platform';
import { CACHE_DIRECTORY_URI, DOCUMENT_DIRECTORY_URI } from './systemDirectories';

/** Its document URIs end in `<volume>:<path>`. */
const EXTERNAL_STORAGE_URI = 'content://com.android.externalstorage.documents';
export const EXTERNAL_STORAGE_TREE_URI = `${EXTERNAL_STORAGE_URI}/tree/primary%3ABackup/document/primary%3ABackup`;
export const USB_ROOT_TREE_URI = `${EXTERNAL_STORAGE_URI}/tree/1A2B-3C4D%3A/document/1A2B-3C4D%3A`;
/** Its document URIs end in a number. */
export const DOWNLOADS_TREE_URI = 'content://com.android.providers.downloads.documents/tree/msd%3A1/document/msd%3A1';

const ANDROID_RESERVED_BYTES = 128_000_000;

interface Entry {
  name: string;
  parentUri: string | null;
  /** `null` for a directory. */
  bytes: Uint8Array | null;
  modifiedAtMs?: number;
}

function createInitialState() {
  const rootUris = [
    DOCUMENT_DIRECTORY_URI,
    CACHE_DIRECTORY_URI,
    EXTERNAL_STORAGE_TREE_URI,
    USB_ROOT_TREE_URI,
    DOWNLOADS_TREE_URI,
  ];
  return {
    entries: new Map<string, Entry>(rootUris.map((uri) => [uri, { name: '', parentUri: null, bytes: null }])),
    /** Directories on which every operation meets an I/O or permission error. */
    unreadableUris: new Set<string>(),
    /** What the user does in the picker. `null` cancels it. */
    pickerResult: null as string | Error | null,
    listingCount: 0,
    nextDocumentId: 2,
    freeSpaceBytes: 5_000_000_000,
    cachedFreeSpaceBytes: null as number | null,
  };
}

export const fakeFileSystem = {
  ...createInitialState(),
  reset() {
    Object.assign(this, createInitialState());
  },
  /** Creates a `file://` entry and its directories. */
  addEntry(uri: string, bytes: Uint8Array | null) {
    const parentUri = getParentUri(uri);
    if (parentUri !== 'file://' && !this.entries.has(parentUri)) this.addEntry(parentUri, null);
    this.entries.set(uri, { name: getUriName(uri), parentUri, bytes, modifiedAtMs: Date.now() });
  },
  writeText(uri: string, text: string) {
    this.addEntry(uri, Uint8Array.from(Buffer.from(text)));
  },
  readText: (uri: string) => Buffer.from(getBytes(uri)).toString(),
  listFileUris() {
    return [...this.entries].filter(([, { bytes }]) => bytes).map(([uri]) => uri);
  },
};

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

type PathSegment = string | { uri: string };

class Path {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinUri(...segments);
  }

  get name() {
    return getUriName(this.uri);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  delete() {
    if (!fakeFileSystem.entries.delete(this.uri)) throw new Error(`Unable to delete: ${this.uri} does not exist`);
    listChildren(this.uri).forEach(([uri]) => new Path(uri).delete());
  }

  protected createEntry(bytes: Uint8Array | null, { intermediates = false, overwrite = false }) {
    if (isContentUri(this.uri)) throw new Error('create does not work with SAF content:// uris');
    if (!overwrite && fakeFileSystem.entries.has(this.uri)) throw new Error('Destination already exists');
    if (!intermediates && !this.parentDirectory.exists) throw new Error('The parent directory does not exist');
    fakeFileSystem.addEntry(this.uri, bytes);
  }
}

export class File extends Path {
  get exists() {
    return Boolean(fakeFileSystem.entries.get(this.uri)?.bytes);
  }

  get size() {
    return this.exists ? getBytes(this.uri).length : null;
  }

  get lastModified() {
    return fakeFileSystem.entries.get(this.uri)?.modifiedAtMs ?? (isIos ? null : 0);
  }

  create(options = {}) {
    this.createEntry(new Uint8Array(), options);
  }

  async bytes() {
    return getBytes(this.uri);
  }

  write(bytes: Uint8Array, { append = false } = {}) {
    writeAtOffset(this.uri, bytes, append ? getBytes(this.uri).length : 0);
  }

  async copy(destination: File, options: { overwrite?: boolean } = {}) {
    if (options.overwrite && destination.exists) destination.delete();
    destination.createEntry(getBytes(this.uri).slice(), options);
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    Object.assign(fakeFileSystem.entries.get(destination.uri)!, { modifiedAtMs: this.lastModified });
    this.delete();
    this.uri = destination.uri;
  }

  open(mode: string) {
    getBytes(this.uri);
    return new FileHandle(this.uri, mode);
  }
}

export class FileHandle {
  offset = 0;
  private isOpen = true;

  constructor(
    private readonly uri: string,
    private readonly mode: string,
  ) {}

  readBytes(length: number) {
    this.assertUsable(FileMode.ReadOnly);
    const bytes = getBytes(this.uri).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array) {
    this.assertUsable(FileMode.WriteOnly);
    writeAtOffset(this.uri, bytes, this.offset);
    this.offset += bytes.length;
  }

  close() {
    this.isOpen = false;
  }

  private assertUsable(requiredMode: string) {
    // The worst case for a document: its ParcelFileDescriptor was collected straight after `open`.
    if (!this.isOpen || this.mode !== requiredMode || isContentUri(this.uri)) throw new Error('Bad file descriptor');
  }
}

export class Directory extends Path {
  static async pickDirectoryAsync() {
    const { pickerResult } = fakeFileSystem;
    if (typeof pickerResult === 'string') return new Directory(pickerResult);
    const code = isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw pickerResult ?? Object.assign(new Error('Cancelled by the user'), { code });
  }

  get exists() {
    return fakeFileSystem.entries.get(this.uri)?.bytes === null && !fakeFileSystem.unreadableUris.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!(idempotent && this.exists)) this.createEntry(null, { intermediates });
  }

  createFile(name: string, mimeType: string | null) {
    const extension = mimeType === null ? '.txt' : '';
    return new File(this.createDocument(name + extension, new Uint8Array()));
  }

  createDirectory(name: string) {
    return new Directory(this.createDocument(name, null));
  }

  private createDocument(displayName: string, bytes: Uint8Array | null) {
    const hasNameCollision = listChildren(this.uri).some(
      ([, { name }]) => name.toLowerCase() === displayName.toLowerCase(),
    );
    const name = hasNameCollision ? displayName.replace(/(\.\w+)?$/, ' (1)$1') : displayName;
    const uri = this.uri.startsWith(EXTERNAL_STORAGE_URI)
      ? this.uri + encodeURIComponent(this.uri === USB_ROOT_TREE_URI ? name : `/${name}`)
      : DOWNLOADS_TREE_URI + fakeFileSystem.nextDocumentId++;
    fakeFileSystem.entries.set(uri, { name, parentUri: this.uri, bytes });
    return uri;
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_DIRECTORY_URI),
  cache: new Directory(CACHE_DIRECTORY_URI),
  join: joinUri,
  get availableDiskSpace() {
    return fakeFileSystem.freeSpaceBytes + (isIos ? 0 : ANDROID_RESERVED_BYTES);
  },
};

export async function readDirectoryAsync(uri: string) {
  if (isContentUri(uri) || !new Directory(uri).exists) throw new Error(`Directory ${uri} could not be read`);
  fakeFileSystem.listingCount++;
  return listChildren(uri).map(([, { name }]) => name);
}

/** Replaces src/adapters/files/documentListing.ts, whose native module reads the same documents. */
export async function listChildDocuments(directoryUri: string) {
  if (!new Directory(directoryUri).exists) throw new Error(`The provider returned no cursor for ${directoryUri}`);
  fakeFileSystem.listingCount++;
  return listChildren(directoryUri).map(([uri, { name, bytes }]) => ({ uri, name, isDirectory: bytes === null }));
}

export async function getFreeDiskStorageAsync() {
  if (!isIos) return fakeFileSystem.freeSpaceBytes;
  // Foundation clears a URL's cached resource values only on the main thread, where this function does not run.
  fakeFileSystem.cachedFreeSpaceBytes ??= fakeFileSystem.freeSpaceBytes;
  return fakeFileSystem.cachedFreeSpaceBytes;
}

function joinUri(...segments: PathSegment[]) {
  const [rootUri, ...paths] = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
  return [rootUri, ...paths.filter((path) => path !== '').map(encodeURI)].join('/');
}

function isContentUri(uri: string) {
  return uri.startsWith('content:');
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function getUriName(uri: string) {
  return decodeURIComponent(uri).split('/').at(-1)!;
}

function listChildren(uri: string) {
  return [...fakeFileSystem.entries].filter(([, { parentUri }]) => parentUri === uri);
}

function getBytes(uri: string) {
  const bytes = fakeFileSystem.entries.get(uri)?.bytes;
  if (!bytes) throw new Error(`No such file: ${uri}`);
  return bytes;
}

function writeAtOffset(uri: string, bytes: Uint8Array, offset: number) {
  const previousBytes = getBytes(uri);
  const nextBytes = new Uint8Array(Math.max(previousBytes.length, offset + bytes.length));
  nextBytes.set(previousBytes);
  nextBytes.set(bytes, offset);
  Object.assign(fakeFileSystem.entries.get(uri)!, { bytes: nextBytes, modifiedAtMs: Date.now() });
}
