import {ImportError, MAX_FILE_BYTES} from '../../domain/import/importError';
import type {FileAccess, PickedFile} from '../../lib/files/fileAccess';

/** Resolves to null if the user cancels. Rejects an oversized file before it is read. */
export async function pickImportFile(fileAccess: FileAccess): Promise<PickedFile | null> {
  const file = await fileAccess.pickFile();
  if (file && file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError('tooLarge');
  }
  return file;
}
