import { useNavigation } from '@react-navigation/native';
import type { Count } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { formatCountDetails, getVarianceColor } from '../count-display';

export function FinishedCountRow({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { varianceAmount } = count;
  return (
    <GroupRow
      title={count.name}
      subtitle={formatCountDetails(t, formatters, count)}
      leading={
        count.status === 'applied' ? (
          <IconTile icon={Check} color="success" />
        ) : (
          <IconTile icon={X} />
        )
      }
      trailing={
        isAdmin &&
        varianceAmount !== null && (
          <Text variant="amount" color={getVarianceColor(varianceAmount)}>
            {formatters.formatMoneyDelta(varianceAmount)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('CountReview', { countId: count.id })}
    />
  );
}
