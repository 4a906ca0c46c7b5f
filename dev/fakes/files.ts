import type { Files, PickedFile, SharedFile } from '@/services/files';

import type { FakeEnvironment } from './environment';

export interface FakeFiles extends Files {
  sharedFiles: SharedFile[];
  /** Makes the next `pickFile` call return this text instead of opening a picker. */
  setNextPickedFile: (content: string, sizeBytes?: number) => void;
}

function downloadFile({ fileName, mimeType, content }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function uploadFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** Records shared files. In a browser it also downloads them and picks files with an upload dialog. */
export function createFakeFiles(_environment: FakeEnvironment): FakeFiles {
  const isBrowser = typeof document !== 'undefined';
  const sharedFiles: SharedFile[] = [];
  let nextPickedFile: PickedFile | null = null;
  return {
    sharedFiles,
    setNextPickedFile(content, sizeBytes = new TextEncoder().encode(content).length) {
      nextPickedFile = { sizeBytes, readText: async () => content };
    },
    async shareFile(file) {
      sharedFiles.push(file);
      if (isBrowser) downloadFile(file);
    },
    async pickFile() {
      const file = nextPickedFile;
      nextPickedFile = null;
      return file ?? (isBrowser ? uploadFile() : null);
    },
  };
}
