export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileAccess {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers a text file through the share sheet. */
  shareFile(file: {name: string; mimeType: string; text: string}): Promise<void>;
}
