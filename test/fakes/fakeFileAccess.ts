import type {FileAccess, PickedFile} from '../../src/lib/files/fileAccess';

type SharedFile = Parameters<FileAccess['shareFile']>[0];

export interface FakeFileAccess extends FileAccess {
  readonly sharedFiles: SharedFile[];
  /** Sets the file that the user picks. Null, the initial value, cancels the picker. */
  setPickedFile(file: {name: string; text: string; sizeBytes?: number} | null): void;
}

export function createFakeFileAccess(): FakeFileAccess {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    setPickedFile(file) {
      pickedFile = file && {
        name: file.name,
        sizeBytes: file.sizeBytes ?? Buffer.byteLength(file.text),
        readText: async () => file.text,
      };
    },
    pickFile: async () => pickedFile,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
