import { emailSchema, passwordSchema } from '@spineout/logic';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import {
  Button,
  FormInput,
  HStack,
  Notice,
  Page,
  PageScrollView,
  ShelfIllustration,
  Text,
  TextButton,
  VStack,
  Wordmark,
} from '@/components';
import { EmailInput } from '@/features/auth/EmailInput';
import { useStartSession } from '@/features/auth/useStartSession';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import type { ScreenProps } from '@/navigation/root-stack';
import { useAppStores } from '@/state/AppStoresContext';
import { spacing, useIsShortWindow } from '@/theme';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const sessionState = useStore(useAppStores().sessionManager.store);
  const { reason, email } =
    sessionState.status === 'signedOut' ? sessionState : { reason: null, email: '' };
  const startSession = useStartSession();
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const signIn = useSubmitAction(form, (body) =>
    startSession((api) => api.POST('/auth/login', { body })),
  );

  return (
    <Page>
      <PageScrollView>
        <VStack gap="xl" style={styles.introduction}>
          <Wordmark />
          {!isShortWindow && <ShelfIllustration />}
          <Text role="heading" variant="screenTitle" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </VStack>
        {reason !== null && reason !== 'requested' && (
          <Notice tone="warning" message={t(`auth.signOutReasons.${reason}`)} />
        )}
        <EmailInput form={form} name="email" nextName="password" />
        <FormInput
          form={form}
          name="password"
          label={t('auth.password')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => signIn.run()}
        />
        <VStack gap="md" style={styles.actions}>
          <SubmitButton label={t('auth.signIn')} action={signIn} />
          <Button
            label={t('auth.haveCode')}
            variant="secondary"
            icon={Ticket}
            onPress={() => navigation.navigate('JoinStore')}
          />
          <HStack style={styles.links}>
            <TextButton
              label={t('auth.forgotPassword')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
            <TextButton
              label={t('auth.createStore')}
              onPress={() => navigation.navigate('CreateStore')}
            />
          </HStack>
        </VStack>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  tagline: { maxWidth: 280 },
  actions: { paddingTop: spacing.sm },
  links: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
