import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { SHARE_DIRECTORY, type ShareSheet } from '../ports/media';
import { getStoreUri, prepareOutputFile } from './files/fileStore';

export const shareSheet: ShareSheet = {
  needsSpaceForCopies: Platform.OS !== 'ios',
  async shareFiles(files, onProgress) {
    // On Android react-native-share serves only the cache directory, and its `filenames` option breaks file URLs.
    const copiesByName = new Map<string, File>();
    for (const { path, fileName } of files) {
      if (copiesByName.has(fileName)) throw new Error(`fileName must be unique, received ${fileName} twice`);
      const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
      const copy = prepareOutputFile(copyPath);
      // With `overwrite`, expo-file-system deletes a file that is copied onto itself.
      if (path !== copyPath) await new File(getStoreUri(path)).copy(copy, { overwrite: true });
      copiesByName.set(fileName, copy);
      onProgress(copiesByName.size);
    }

    const copies = [...copiesByName.values()];
    const [firstCopy] = copies;
    if (!firstCopy) throw new Error('files must not be empty');
    // On Android react-native-share sends `urls` with an intent that many apps do not accept, even for one file.
    if (copies.length === 1) await shareAsync(firstCopy.uri);
    else await Share.open({ urls: copies.map(({ uri }) => uri), failOnCancel: false });
  },
};
