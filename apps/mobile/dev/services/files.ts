import type { FilePicker, SharedFile, ShareSheet } from '@/platform/files';
import type { DeviceStore, SharedItem } from '../device/device-store';

export const filePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt,.xlsx';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, formDataValue: file } : null);
      });
      input.click();
    }),
};

/** Records each item for the control panel and the tests, and downloads files. */
export function createShareSheet(store: DeviceStore): ShareSheet {
  function recordItem(item: SharedItem): Promise<void> {
    store.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
    return Promise.resolve();
  }

  return {
    shareText: (text) => recordItem({ type: 'text', text }),
    shareFile(file) {
      downloadFile(file);
      return recordItem({ type: 'file', ...file });
    },
  };
}

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}
