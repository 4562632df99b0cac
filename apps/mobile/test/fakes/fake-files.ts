import type { FilePicker, PickedFile, SharedFile, ShareSheet } from '@/platform/files';

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of `pickSpreadsheet`. The default, null, is a cancellation. */
  setPickedFile: (file: PickedFile | null) => void;
}

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeFilePicker(): FakeFilePicker {
  let pickedFile: PickedFile | null = null;
  return {
    pickSpreadsheet: async () => pickedFile,
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
