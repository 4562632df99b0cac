import { isCountFinished, type Count } from '@spineout/logic';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Lock from 'lucide-react-native/icons/lock';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PageScrollView } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { formatCountDetails } from '../count-display';
import { CountProgressSummary } from '../CountProgressSummary';
import { useCountNavigation } from '../useCountNavigation';
import { CountHeading } from './CountHeading';

const EXPLANATIONS_BY_STATUS = {
  open: { icon: Lock, key: 'staff' },
  review: { icon: Lock, key: 'staff' },
  applied: { icon: ClipboardCheck, key: 'applied' },
  discarded: { icon: ClipboardX, key: 'discarded' },
} as const;

/** A count's progress without its variances, for staff and for a discarded count. */
export function CountOverview({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isReadOnly } = useAccount();
  const { replaceScreen } = useCountNavigation(count);
  const { icon, key } = EXPLANATIONS_BY_STATUS[count.status];
  const canScan = !isCountFinished(count) && !isReadOnly;
  const footer = canScan && (
    <Button
      variant="secondary"
      icon={ScanBarcode}
      label={t('counts.actions.scanMore')}
      onPress={() => replaceScreen('CountSession')}
    />
  );
  return (
    <PageScrollView footer={footer}>
      <CountHeading name={count.name} details={formatCountDetails(t, formatters, count)} />
      <Card>
        <CountProgressSummary countId={count.id} />
      </Card>
      <EmptyState
        icon={icon}
        title={t(`counts.review.${key}Title`)}
        message={t(`counts.review.${key}Message`)}
      />
    </PageScrollView>
  );
}
