import { formatISO } from 'date-fns/formatISO';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_TRANSFER_TIMEOUT_MS, getResponseData } from '@/api/api-client';
import { GroupRow, IconTile, MenuSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { getLanguage } from '@/i18n/languages';
import { useServices } from '@/platform/ServicesContext';

const EXPORTS = [
  { name: 'products', icon: LibraryBig },
  { name: 'movements', icon: ArrowLeftRight },
  { name: 'purchase-orders', icon: Package },
  { name: 'customer-orders', icon: UserRound },
  { name: 'suppliers', icon: Truck },
  { name: 'counts', icon: ClipboardCheck },
] as const;
type ExportName = (typeof EXPORTS)[number]['name'];

export function ExportRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const { shareSheet } = useServices();
  const { createApi, syncScheduler } = useSession();
  const menu = useSheet();

  const shareExport = useAction(async (name: ExportName) => {
    // A failed push must not prevent the export: an inactive store cannot push at all.
    await syncScheduler.syncNow();
    const bytes = await getResponseData(
      createApi(FILE_TRANSFER_TIMEOUT_MS).GET('/exports/{name}', {
        params: { path: { name }, query: { language: getLanguage(i18n.language) } },
        parseAs: 'arrayBuffer',
      }),
    );
    const date = formatISO(new Date(), { representation: 'date' });
    await shareSheet.shareFile({
      name: `${t(`imports.exports.names.${name}`)} ${date}.csv`,
      mimeType: 'text/csv',
      content: new Uint8Array(bytes),
    });
  });

  return (
    <>
      <GroupRow
        title={t('imports.exports.title')}
        subtitle={shareExport.isBusy ? t('imports.exports.preparing') : null}
        leading={<IconTile icon={Share} />}
        onPress={shareExport.isBusy ? undefined : menu.open}
      />
      <MenuSheet
        {...menu.props}
        title={t('imports.exports.title')}
        actions={EXPORTS.map(({ name, icon }) => ({
          label: t(`imports.exports.names.${name}`),
          icon,
          onPress: () => shareExport.run(name),
        }))}
      />
    </>
  );
}
