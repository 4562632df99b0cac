import {
  emailSchema,
  memberSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  singleUseCodeSchema,
} from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FormInput,
  Page,
  PageScrollView,
  SectionHeader,
  Text,
  TextButton,
  TopBar,
  VStack,
} from '@/components';
import { EMAIL_INPUT_PROPS, SINGLE_USE_CODE_INPUT_PROPS } from '@/features/auth/input-props';
import { useStartSession } from '@/features/auth/useStartSession';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/root-stack';

const joinStoreSchema = z.object({
  inviteCode: singleUseCodeSchema,
  displayName: memberSchema.shape.displayName,
  email: emailSchema,
  password: newPasswordSchema,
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
  const joinStore = useAction(
    form.handleSubmit((body) => startSession((api) => api.POST('/auth/invite/accept', { body }))),
    'inline',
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
        <VStack>
          <SectionHeader title={t('auth.accountSection')} />
          <FormInput
            form={form}
            name="displayName"
            nextName="email"
            label={t('auth.displayName')}
            autoComplete="name"
            autoCapitalize="words"
          />
        </VStack>
        <FormInput
          form={form}
          name="email"
          nextName="password"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          {...EMAIL_INPUT_PROPS}
        />
        <FormInput
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
          isPassword
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={() => joinStore.run()}
        />
        <TextButton
          label={t('auth.join.haveSignInCode')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
