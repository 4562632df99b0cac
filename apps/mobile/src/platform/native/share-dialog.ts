import { Share } from 'react-native';

export type ShareDialogContent = { message: string } | { url: string; type: string };

/** The iOS implementation. Metro selects share-dialog.android.ts for Android. */
export async function openShareDialog(content: ShareDialogContent): Promise<void> {
  await Share.share(content);
}
