// Models expo-print 57. The fake PDF holds the options that it was printed with, as JSON.
import { fakeFileSystem } from './expoFileSystem';
import { CACHE_DIRECTORY_URI } from './systemDirectories';

export async function printToFileAsync(options: object) {
  const uri = `${CACHE_DIRECTORY_URI}/Print/1.pdf`;
  fakeFileSystem.writeText(uri, JSON.stringify(options));
  return { uri, numberOfPages: 1 };
}
