import { useTranslation } from 'react-i18next';
import { FILE_TRANSFER_TIMEOUT_MS, type ApiClient } from '@/api/api-client';
import { useAction, type Action } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useServices } from '@/platform/ServicesContext';
import { useShowToast } from '@/state/AppStoresContext';

/** Syncs first, so that the server renders what the phone shows. */
export function useSharePdf(
  name: string,
  downloadPdf: (api: ApiClient) => Promise<ArrayBuffer>,
): Action<[]> {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { createApi, requireSync } = useSession();
  const showToast = useShowToast();
  return useAction(async () => {
    showToast({ message: t('orders.purchase.share.preparingPdf') });
    await requireSync();
    const content = new Uint8Array(await downloadPdf(createApi(FILE_TRANSFER_TIMEOUT_MS)));
    await shareSheet.shareFile({ name, mimeType: 'application/pdf', content });
  });
}

export function useShareCsv(): Action<[name: string, content: string]> {
  const { shareSheet } = useServices();
  return useAction((name: string, content: string) =>
    shareSheet.shareFile({ name, mimeType: 'text/csv', content }),
  );
}
