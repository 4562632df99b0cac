import Share from 'react-native-share';
import type { ShareDialogContent } from './share-dialog';

/** React Native's own Share cannot send a file on Android. */
export async function openShareDialog(content: ShareDialogContent): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}
