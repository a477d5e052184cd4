export interface FileReader {
  readonly sizeBytes: number;
  /** Reads the range [`startOffset`, `endOffset`). The result is shorter if the file ends first. */
  readBytes(startOffset: number, endOffset: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** In a picked directory `offset` must be the current end of the file. */
  writeBytes(bytes: Uint8Array, offset: number): Promise<void>;
  close(): Promise<void>;
}

/** A directory tree. Paths are relative to its root and use `/`. Every method rejects on an I/O error. */
export interface FileTree {
  /** Names of the files directly in `directory` (`''` is the root), from one listing. Empty if it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Names of the directories directly in `directory`. Empty if it does not exist. */
  listDirectoryNames(directory: string): Promise<string[]>;
  /** Rejects if the file does not exist. */
  openReader(path: string): Promise<FileReader>;
  /** Lowercase hexadecimal. Rejects if the file does not exist. On Android it delays other native calls meanwhile. */
  computeSha256(path: string): Promise<string>;
  /** Creates the file and its directories, or truncates it. */
  openWriter(path: string): Promise<FileWriter>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}

/**
 * The app's own storage. Paths are relative to the document directory, whose absolute path changes with an iOS update.
 * Paths under `cache/` are in the cache directory, which the system may empty.
 */
export interface FileStore extends FileTree {
  /** Rejects if the file does not exist. */
  getSizeBytes(path: string): Promise<number>;
  /** Epoch time of the last write, which a move keeps. Rejects if the file does not exist. */
  getModifiedAtMs(path: string): Promise<number>;
  /** Renames atomically and creates the destination's directory. Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** A URI for an image view or a player. Never store it. */
  getUri(path: string): string;
  getFreeSpaceBytes(): Promise<number>;
}

export interface DirectoryPicker {
  /** Opens the system's picker. Resolves with `null` if the user cancels. */
  pickDirectory(): Promise<FileTree | null>;
}
