import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {FileAccess} from './fileAccess';

export function createDeviceFileAccess(): FileAccess {
  return {
    async pickFile() {
      // No type filter: Android providers report CSV files under several MIME types.
      const {assets} = await getDocumentAsync({copyToCacheDirectory: true});
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }
      const file = new File(asset.uri);
      return {name: asset.name, sizeBytes: file.size, readText: () => file.text()};
    },

    async shareFile({name, mimeType, text}) {
      // On Android the receiving app may read the file after `shareAsync` has resolved, so a file
      // is removed only by the next share.
      const directory = new Directory(Paths.cache, 'shared');
      if (directory.exists) {
        directory.delete();
      }
      directory.create();
      const file = new File(directory, name);
      file.create();
      file.write(text);
      await shareAsync(file.uri, {mimeType});
    },
  };
}
