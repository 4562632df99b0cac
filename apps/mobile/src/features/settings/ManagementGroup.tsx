import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, TitledRowGroup } from '@/components';
import { useAccount } from '@/features/session/AccountContext';

export function ManagementGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscriptionStatus } = useAccount();
  return (
    <TitledRowGroup title={t('settings.sections.management')}>
      <GroupRow
        title={t('staff.title')}
        leading={<IconTile icon={Users} />}
        onPress={() => navigation.navigate('Staff')}
      />
      <GroupRow
        title={t('settings.suppliers')}
        leading={<IconTile icon={Truck} />}
        onPress={() => navigation.navigate('Suppliers')}
      />
      <GroupRow
        title={t('subscription.title')}
        value={t(`subscription.statuses.${subscriptionStatus}`)}
        leading={<IconTile icon={BadgeCheck} />}
        onPress={() => navigation.navigate('Subscription')}
      />
    </TitledRowGroup>
  );
}
