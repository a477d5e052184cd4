// Models @dr.pogodin/react-native-fs 2.40 over the files of expoFileSystem.ts. It takes paths, and does not decode them.
import { createHash } from 'node:crypto';
import { fakeFileSystem } from './expoFileSystem';

export async function hash(absolutePath: string, algorithm: string) {
  const bytes = fakeFileSystem.entries.get(`file://${encodeURI(absolutePath)}`)?.bytes;
  if (!bytes) throw new Error(`ENOENT: no such file or directory, open '${absolutePath}'`);
  return createHash(algorithm).update(bytes).digest('hex');
}
