import { isInCountLocation, type Count } from '@spineout/logic';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, pageRowStyle, ProductCover, Text, Touchable, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { getProductByline } from '@/features/products/product-display';
import { useAccount } from '@/features/session/AccountContext';
import { formatMisplacement } from '../count-display';
import type { SessionLine } from './session-queries';

// The line's fields are separate props, so that `memo` skips the rows that a scan did not change.
interface SessionLineRowProps extends SessionLine {
  count: Count;
  onPress: (line: SessionLine) => void;
}

export const SessionLineRow = memo(function SessionLineRow({
  count,
  onPress,
  ...line
}: SessionLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { isReadOnly } = useAccount();
  const isCounted = line.lastScannedAt !== null;
  const qty = formatCount(line.counted);
  const details = joinDetails(
    getProductByline(line),
    count.scopeLocation === null && line.location,
  );
  const warning = joinDetails(
    !isInCountLocation(count, line) && formatMisplacement(t, line.location),
    !isCounted && line.resetAt !== null && t('counts.session.recountRequested'),
  );
  const spokenParts = [
    line.title,
    details,
    warning,
    isCounted && t('counts.session.countedQty', { qty }),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      isDisabled={isReadOnly}
      onPress={() => onPress(line)}
      onLongPress={() => onPress(line)}
      style={pageRowStyle}
    >
      <ProductCover product={line} size="tiny" />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={1}>
          {line.title}
        </Text>
        <Text variant="secondary" color={warning ? 'warning' : 'textSecondary'} numberOfLines={1}>
          {warning || details || line.code}
        </Text>
      </VStack>
      {isCounted ? <Text variant="figure">{qty}</Text> : <IconTile icon={Plus} />}
    </Touchable>
  );
});
