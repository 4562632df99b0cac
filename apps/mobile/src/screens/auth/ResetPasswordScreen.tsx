import { newPasswordSchema, singleUseCodeSchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormInput, Page, PageScrollView, Text, TopBar } from '@/components';
import { SINGLE_USE_CODE_INPUT_PROPS } from '@/features/auth/input-props';
import { NewPasswordInput } from '@/features/auth/NewPasswordInput';
import { useStartSession } from '@/features/auth/useStartSession';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';

const resetPasswordSchema = z.object({
  signInCode: singleUseCodeSchema,
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const form = useSchemaForm(resetPasswordSchema, { signInCode: '', newPassword: '' });
  const { promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const resetPassword = useSubmitAction(
    form,
    (body) => startSession((api) => api.POST('/auth/sign-in-code/accept', { body })),
    { invalid_code: 'signInCode' },
  );

  return (
    <Page>
      <TopBar title={t('auth.reset.title')} />
      <PageScrollView
        footer={<SubmitButton label={t('auth.reset.submit')} action={resetPassword} />}
      >
        <Text color="textSecondary">{t('auth.reset.hint')}</Text>
        <FormInput
          form={form}
          name="signInCode"
          nextName="newPassword"
          label={t('auth.reset.code')}
          placeholder={t('auth.codePlaceholder')}
          hint={t('auth.reset.soleAdminHint')}
          {...SINGLE_USE_CODE_INPUT_PROPS}
        />
        <NewPasswordInput
          form={form}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmit={resetPassword.run}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
