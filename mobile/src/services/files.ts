import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** A name with an extension and without a path separator. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface Files {
  /** Opens the system share sheet. Rejects if the file cannot be written. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export function createDeviceFiles(): Files {
  return {
    async shareFile({ fileName, mimeType, content }) {
      // The receiving app can read the file after the sheet closes, so it stays until the next export.
      const exportDirectory = new Directory(Paths.cache, 'exports');
      if (exportDirectory.exists) exportDirectory.delete();
      exportDirectory.create();
      const file = new File(exportDirectory, fileName);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async pickFile() {
      // No type filter: mail and cloud apps often store JSON as application/octet-stream.
      const [asset] = (await getDocumentAsync()).assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
