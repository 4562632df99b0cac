import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { buildReturnUpdate } from './return-mutations';
import type { ReturnDetail } from './return-queries';

export function MarkCreditedButton({
  supplierReturn,
}: {
  supplierReturn: ReturnDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const undo = useAction(() =>
    executeMutations([
      buildReturnUpdate({ ...supplierReturn, status: 'credited' }, { status: 'confirmed' }),
    ]),
  );
  const markCredited = useAction(async () => {
    await executeMutations([buildReturnUpdate(supplierReturn, { status: 'credited' })]);
    showToast({
      message: t('returns.markedCredited'),
      action: { label: t('common.undo'), onPress: undo.run },
    });
  });
  return (
    <Button
      label={t('returns.markCredited')}
      isBusy={markCredited.isBusy}
      onPress={markCredited.run}
    />
  );
}
