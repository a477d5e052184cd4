/** The file at `path` was read without an I/O error and is not playable media, so a retry cannot succeed. */
export class UnreadableMediaError extends Error {
  readonly path: string;

  constructor(path: string, reason: string, options?: ErrorOptions) {
    super(`Unreadable media at ${path}: ${reason}`, options);
    this.name = 'UnreadableMediaError';
    this.path = path;
  }
}
