import type { KeyValueStore } from '../../ports/keyValueStore';

export const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export class NewerFormatError extends Error {
  constructor(storedVersion: string) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** Stamps a new store, and rejects one from a later app version, whose rows this version would treat as damaged. */
export async function ensureFormatVersion(keyValueStore: KeyValueStore): Promise<void> {
  const storedVersion = await keyValueStore.getValue(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await keyValueStore.writeBatch([{ key: FORMAT_VERSION_KEY, value: String(FORMAT_VERSION) }]);
  } else if (Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
}
