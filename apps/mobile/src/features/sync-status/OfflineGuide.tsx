import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, TitledRowGroup } from '@/components';

/** Says which tasks work without a connection. */
export function OfflineGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledRowGroup title={t('sync.guide.title')}>
      <GroupRow
        title={t('sync.guide.offline')}
        subtitle={t('sync.guide.offlineTasks')}
        leading={<IconTile icon={WifiOff} />}
      />
      <GroupRow
        title={t('sync.guide.online')}
        subtitle={t('sync.guide.onlineTasks')}
        leading={<IconTile icon={Wifi} />}
      />
    </TitledRowGroup>
  );
}
