import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupRowStyle, Icon, Text, Touchable, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { sumBy } from '@/features/orders/quantities';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { SuggestionGroup } from './reorder-queries';

export function ReorderBanner({ groups }: { groups: SuggestionGroup[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  if (groups.length === 0) return null;

  const suggestions = groups.flatMap((group) => group.suggestions);
  const supplierCount = groups.filter((group) => group.supplier !== null).length;
  const amount = sumBy(suggestions, ({ qty, unitCost }) => qty * unitCost);
  return (
    <Touchable onPress={() => navigation.navigate('Reorder')} style={styles.banner}>
      <Icon source={RefreshCw} color="accentText" />
      <VStack isFlexible>
        <Text variant="rowTitle">{t('reorder.summary', { count: suggestions.length })}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(
            supplierCount > 0
              ? t('reorder.supplierCount', { count: supplierCount })
              : t('reorder.noSupplier'),
            amount > 0 && t('reorder.estimate', { amount: formatMoney(amount) }),
          )}
        </Text>
      </VStack>
      <Icon source={ChevronRight} size={16} color="accentText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...groupRowStyle,
    marginTop: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.accentTonal,
  },
}));
