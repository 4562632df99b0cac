import { useNavigation } from '@react-navigation/native';
import { passwordSchema } from '@spineout/logic';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getResponseData } from '@/api/api-client';
import { EmptyState, FormInput, Page, PageScrollView, TopBar } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';

const deletionRequestSchema = z.object({ password: passwordSchema });

export function DeleteStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, purgeAt } = useAccount().store;
  return (
    <Page>
      <TopBar title={t('settings.deletion.title')} />
      {purgeAt === null ? (
        <DeletionRequestForm storeName={name} />
      ) : (
        <PendingDeletion storeName={name} purgeAt={purgeAt} />
      )}
    </Page>
  );
}

function DeletionRequestForm({ storeName }: { storeName: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatDate } = useFormatters();
  const { api, syncScheduler } = useSession();
  const form = useSchemaForm(deletionRequestSchema, { password: '' });
  const requestDeletion = useSubmitAction(
    form,
    async (body) => {
      const { purgeAt } = await getResponseData(api.POST('/store/deletion-request', { body }));
      await syncScheduler.syncNow();
      showToast({ message: t('settings.deletion.banner', { date: formatDate(purgeAt) }) });
    },
    { invalid_password: 'password' },
  );

  return (
    <PageScrollView
      footer={
        <SubmitButton
          label={t('settings.deletion.submit')}
          variant="destructive"
          action={requestDeletion}
        />
      }
    >
      <EmptyState
        icon={Trash2}
        iconColor="error"
        title={t('settings.deletion.heading', { storeName })}
        message={t('settings.deletion.message')}
      />
      <FormInput
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.passwordHint')}
        isPassword
        autoComplete="current-password"
      />
    </PageScrollView>
  );
}

function PendingDeletion({
  storeName,
  purgeAt,
}: {
  storeName: string;
  purgeAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { api, syncScheduler } = useSession();
  const cancelDeletion = useAction(async () => {
    await api.DELETE('/store/deletion-request');
    await syncScheduler.syncNow();
    showToast({ message: t('settings.deletion.cancelled') });
    if (navigation.isFocused()) navigation.goBack();
  }, 'inline');

  return (
    <PageScrollView
      footer={<SubmitButton label={t('settings.deletion.cancel')} action={cancelDeletion} />}
    >
      <EmptyState
        icon={CalendarClock}
        iconColor="error"
        title={t('settings.deletion.pendingHeading', { date: formatDate(purgeAt) })}
        message={t('settings.deletion.pendingMessage', { storeName })}
      />
    </PageScrollView>
  );
}
