import type { Count } from '@spineout/logic';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter } from '@/components';
import { formatReviewAction } from '../count-display';
import { useCountProgress } from '../count-hooks';
import { useCountNavigation } from '../useCountNavigation';

/** The administrator's next step, once something has been counted. */
export function CloseCountFooter({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const { countedLineCount } = useCountProgress(count.id);
  const { changeStatus } = useCountNavigation(count);
  if (countedLineCount === 0) return null;
  return (
    <PageFooter>
      <Button
        icon={ClipboardCheck}
        label={formatReviewAction(t, count)}
        isBusy={changeStatus.isBusy}
        onPress={() => changeStatus.run('review')}
      />
    </PageFooter>
  );
}
