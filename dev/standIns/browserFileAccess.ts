import {getDocumentAsync} from 'expo-document-picker';
import type {FileAccess} from '../../src/lib/files/fileAccess';

/** Picks with a file input, and shares by downloading. */
export function createBrowserFileAccess(): FileAccess {
  return {
    async pickFile() {
      const {assets} = await getDocumentAsync({base64: false});
      const file = assets?.[0]?.file;
      return file ? {name: file.name, sizeBytes: file.size, readText: () => file.text()} : null;
    },

    async shareFile({name, mimeType, text}) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
