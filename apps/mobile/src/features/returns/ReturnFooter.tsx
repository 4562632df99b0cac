import { calculateReturnCredit } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, PageFooter, useSheet } from '@/components';
import { ShareButton } from '@/features/documents/ShareButton';
import { useFormatters } from '@/features/format/FormattersProvider';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { FooterMessage } from '@/features/orders/FooterMessage';
import { sumBy } from '@/features/orders/quantities';
import { useAccount } from '@/features/session/AccountContext';
import { MarkCreditedButton } from './MarkCreditedButton';
import { buildReturnConfirmation } from './return-mutations';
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
          <FooterMessage message={t('returns.waitingForAdmin')} />
        )}
      </PageFooter>
    );
  }
  if (supplierReturn.status !== 'confirmed') return null;
  return (
    <PageFooter>
      <ButtonRow>
        <ShareButton onPress={shareSheet.open} />
        {isAdmin && <MarkCreditedButton supplierReturn={supplierReturn} />}
      </ButtonRow>
      <ShareReturnSheet {...shareSheet.props} supplierReturn={supplierReturn} />
    </PageFooter>
  );
}

function ConfirmReturnButton({ supplierReturn, canConfirm }: ReturnFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const sheet = useSheet();
  const { id: returnId, supplier, lines } = supplierReturn;
  const count = sumBy(lines, (line) => line.qty);

  return (
    <>
      <Button label={t('returns.confirm')} isDisabled={!canConfirm} onPress={sheet.open} />
      <ConfirmMutationSheet
        {...sheet.props}
        title={t('returns.confirmTitle')}
        message={t('returns.confirmMessage', {
          credit: formatMoney(calculateReturnCredit(lines)),
          supplier: supplier.name,
        })}
        confirmLabel={t('returns.confirmAction', { count })}
        buildMutation={() => buildReturnConfirmation(returnId, lines)}
      />
    </>
  );
}
