export interface PickedFile {
  name: string;
  byteCount: number | null;
  /** The value that `FormData.append` takes to upload this file. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export interface FilePicker {
  /** Opens the system picker for CSV, TSV and XLSX files. Resolves to null on cancellation. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** Both functions resolve when the share sheet closes, including on cancellation. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}
