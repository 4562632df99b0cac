import { fromByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { ShareSheet } from '../files';
import { openShareDialog } from './share-dialog';

// Hermes implements TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

// Characters that are reserved in file names or in URLs.
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%]/g;

export const shareSheet: ShareSheet = {
  shareText: (text) => openShareDialog({ message: text }),

  async shareFile({ name, mimeType, content }) {
    const path = `${Dirs.CacheDir}/${name.replace(RESERVED_CHARACTER_PATTERN, '-')}`;
    // Text is encoded here because the conversion to NSString can drop a byte order mark.
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await FileSystem.writeFile(path, fromByteArray(bytes), 'base64');
    await openShareDialog({ url: encodeURI(`file://${path}`), type: mimeType });
  },
};
