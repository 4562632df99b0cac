import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, TitledRowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { getTimeZoneCity } from './time-zones';

export function StoreGroup(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatRate } = useFormatters();
  const { store, isAdmin, isReadOnly } = useAccount();
  const openEditor = isAdmin && !isReadOnly ? () => navigation.navigate('StoreDetails') : undefined;
  return (
    <TitledRowGroup title={t('settings.sections.store')}>
      <GroupRow
        title={t('settings.store.shortName')}
        value={store.name}
        leading={<IconTile icon={Store} />}
        onPress={openEditor}
      />
      <GroupRow
        title={t('common.currency')}
        value={store.currency}
        leading={<IconTile icon={Banknote} />}
        onPress={openEditor}
      />
      <GroupRow
        title={t('settings.store.defaultTaxRate')}
        value={formatRate(store.defaultTaxRate)}
        leading={<IconTile icon={Percent} />}
        onPress={openEditor}
      />
      <GroupRow
        title={t('settings.store.timeZone')}
        value={getTimeZoneCity(store.timeZone, i18n.language)}
        leading={<IconTile icon={Globe} />}
        onPress={openEditor}
      />
    </TitledRowGroup>
  );
}
