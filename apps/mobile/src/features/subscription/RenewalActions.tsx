import { useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { getResponseData } from '@/api/api-client';
import { hasApiErrorCode } from '@/api/api-error';
import { BottomSheet, Button, Text, useSheet } from '@/components';
import { InlineQueryContent } from '@/features/errors/InlineQueryContent';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';

/** "Check again", preceded by "How to renew" for an administrator. */
export function RenewalActions(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { api, syncScheduler } = useSession();
  const showToast = useShowToast();
  const instructionsSheet = useSheet();
  const checkSubscription = useAction(async () => {
    const { store } = await getResponseData(api.GET('/me'));
    const { error } = await syncScheduler.syncNow();
    // The push is refused until renewal, and the pull still runs.
    if (error && !hasApiErrorCode(error, 'subscription_inactive')) throw error;

    if (store.subscriptionStatus === 'active')
      showToast({ message: t('subscription.confirmedActive') });
    else showToast({ tone: 'error', message: t('subscription.notRenewed') });
  }, 'inline');

  return (
    <>
      {isAdmin && <Button label={t('subscription.howToRenew')} onPress={instructionsSheet.open} />}
      <SubmitButton
        label={t('subscription.checkAgain')}
        variant={isAdmin ? 'secondary' : 'primary'}
        action={checkSubscription}
      />
      <BottomSheet {...instructionsSheet.props} title={t('subscription.howToRenew')}>
        <RenewalInstructions />
      </BottomSheet>
    </>
  );
}

function RenewalInstructions(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const query = useQuery({ queryKey: ['profile'], queryFn: () => getResponseData(api.GET('/me')) });
  const openUrl = useAction((url: string) => Linking.openURL(url));
  return (
    <InlineQueryContent query={query}>
      {({ renewalInstructions, renewalUrl }) => (
        <>
          <Text selectable>{renewalInstructions ?? t('subscription.defaultInstructions')}</Text>
          <Text color="textSecondary">{t('subscription.afterRenewal')}</Text>
          {renewalUrl !== null && (
            <Button
              label={t('subscription.openStoreAccount')}
              icon={ExternalLink}
              onPress={() => openUrl.run(renewalUrl)}
            />
          )}
        </>
      )}
    </InlineQueryContent>
  );
}
