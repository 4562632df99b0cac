import { newAccountSchema, singleUseCodeSchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, Page, PageScrollView, Text, TextButton, TopBar } from '@/components';
import { SINGLE_USE_CODE_INPUT_PROPS } from '@/features/auth/input-props';
import { NewAccountFields } from '@/features/auth/NewAccountFields';
import { useStartSession } from '@/features/auth/useStartSession';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/root-stack';

const joinStoreSchema = newAccountSchema.extend({
  inviteCode: singleUseCodeSchema,
});

export function JoinStoreScreen({ navigation }: ScreenProps<'JoinStore'>): ReactNode {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const form = useSchemaForm(joinStoreSchema, {
    inviteCode: '',
    displayName: '',
    email: '',
    password: '',
  });
  const { promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const joinStore = useSubmitAction(
    form,
    (body) => startSession((api) => api.POST('/auth/invite/accept', { body })),
    { invalid_code: 'inviteCode', email_taken: 'email' },
  );

  return (
    <Page>
      <TopBar title={t('auth.join.title')} />
      <PageScrollView footer={<SubmitButton label={t('auth.join.submit')} action={joinStore} />}>
        <Text color="textSecondary">{t('auth.join.hint')}</Text>
        <FormInput
          form={form}
          name="inviteCode"
          nextName="displayName"
          label={t('auth.join.code')}
          placeholder={t('auth.codePlaceholder')}
          {...SINGLE_USE_CODE_INPUT_PROPS}
        />
        <FormProvider {...form}>
          <NewAccountFields onSubmit={joinStore.run} />
        </FormProvider>
        <TextButton
          label={t('auth.join.haveSignInCode')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
