// Models expo-sharing 57 and react-native-share 12.
import { isIos } from '../platform';
import { fakeFileSystem, File } from './expoFileSystem';
import { CACHE_DIRECTORY_URI } from './systemDirectories';

export const fakeShareSheet = {
  userCancels: false,
  /** The text of each file that the recipient got, by file name. */
  receivedFiles: {} as Record<string, string>,
  reset() {
    Object.assign(this, { userCancels: false, receivedFiles: {} });
  },
};

export async function shareAsync(uri: string) {
  if (!fakeShareSheet.userCancels) fakeShareSheet.receivedFiles[new File(uri).name] = fakeFileSystem.readText(uri);
}

export default {
  async open({ urls, failOnCancel = true }: { urls: string[]; failOnCancel?: boolean }) {
    if (!isIos && !urls.every((url) => url.startsWith(CACHE_DIRECTORY_URI))) {
      throw new Error('Failed to find configured root that contains the file');
    }
    if (fakeShareSheet.userCancels && failOnCancel) throw new Error('User did not share');
    await Promise.all(urls.map(shareAsync));
  },
};
