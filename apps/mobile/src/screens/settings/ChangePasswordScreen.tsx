import { newPasswordSchema, passwordSchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormInput, Page, PageScrollView, Text, TopBar } from '@/components';
import { NewPasswordInput } from '@/features/auth/NewPasswordInput';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useSession } from '@/features/session/SessionContext';
import type { ScreenProps } from '@/navigation/root-stack';
import { useShowToast } from '@/state/AppStoresContext';

const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useShowToast();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: '', newPassword: '' });
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const changePassword = useSubmitAction(
    form,
    async (body) => {
      await api.POST('/auth/password', { body });
      showToast({ message: t('settings.password.changed') });
      allowNavigation();
      // The user may have left during a slow request.
      if (navigation.isFocused()) navigation.goBack();
    },
    { invalid_password: 'currentPassword' },
  );

  return (
    <Page>
      <TopBar title={t('settings.password.title')} dismissal="close" />
      <PageScrollView
        footer={<SubmitButton label={t('settings.password.submit')} action={changePassword} />}
      >
        <Text color="textSecondary">{t('settings.password.hint')}</Text>
        <FormInput
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('settings.password.current')}
          isPassword
          autoComplete="current-password"
        />
        <NewPasswordInput
          form={form}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmit={changePassword.run}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
