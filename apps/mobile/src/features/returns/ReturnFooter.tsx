import { calculateReturnCredit } from '@spineout/logic';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, PageFooter, Text, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { sumBy } from '@/features/orders/quantities';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { buildReturnConfirmation, buildReturnUpdate } from './return-mutations';
import type { ReturnDetail } from './return-queries';
import { ShareReturnSheet } from './ShareReturnSheet';

interface ReturnFooterProps {
  supplierReturn: ReturnDetail;
  canConfirm: boolean;
}

/** Offers the action that advances `supplierReturn`. */
export function ReturnFooter({ supplierReturn, canConfirm }: ReturnFooterProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const shareSheet = useSheet();
  if (isReadOnly) return null;

  if (supplierReturn.status === 'draft') {
    return (
      <PageFooter>
        {isAdmin ? (
          <ConfirmReturnButton supplierReturn={supplierReturn} canConfirm={canConfirm} />
        ) : (
          <Text color="textSecondary" align="center">
            {t('returns.waitingForAdmin')}
          </Text>
        )}
      </PageFooter>
    );
  }
  if (supplierReturn.status !== 'confirmed') return null;
  return (
    <PageFooter>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('orders.purchase.share.action')}
          onPress={shareSheet.open}
        />
        {isAdmin && <MarkCreditedButton supplierReturn={supplierReturn} />}
      </ButtonRow>
      <ShareReturnSheet {...shareSheet.props} supplierReturn={supplierReturn} />
    </PageFooter>
  );
}

function ConfirmReturnButton({ supplierReturn, canConfirm }: ReturnFooterProps): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const { formatMoney } = useFormatters();
  const sheet = useSheet();
  const { id: returnId, supplier, lines } = supplierReturn;
  const confirm = useAction(async () => {
    await executeMutations([buildReturnConfirmation(returnId, lines)]);
    sheet.close();
  }, 'inline');

  return (
    <>
      <Button label={t('returns.confirm')} isDisabled={!canConfirm} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        title={t('returns.confirmTitle', { count: sumBy(lines, (line) => line.qty) })}
        message={t('returns.confirmMessage', {
          credit: formatMoney(calculateReturnCredit(lines)),
          supplier: supplier.name,
        })}
        confirmLabel={t('returns.confirmAction')}
        isBusy={confirm.isBusy}
        errorMessage={confirm.errorMessage}
        onConfirm={confirm.run}
      />
    </>
  );
}

function MarkCreditedButton({ supplierReturn }: { supplierReturn: ReturnDetail }): ReactNode {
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
