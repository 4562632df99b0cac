import type { Member } from '@spineout/logic';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import type { components } from '@/api/generated';
import { BottomSheet, GroupRow, IconTile, Text, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSession } from '@/features/session/SessionContext';
import { SingleUseCodePanel } from './SingleUseCodePanel';

type SignInCode = components['schemas']['SignInCode'];

export function SignInCodeRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <GroupRow
        title={t('staff.signInCode.title')}
        subtitle={t('staff.signInCode.hint')}
        leading={<IconTile icon={KeyRound} />}
        onPress={sheet.open}
      />
      <BottomSheet {...sheet.props} title={t('staff.signInCode.title')}>
        <SignInCodeForm member={member} />
      </BottomSheet>
    </>
  );
}

function SignInCodeForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const [code, setCode] = useState<SignInCode | null>(null);
  const createCode = useAction(async () => {
    const params = { path: { id: member.id } };
    setCode(await getResponseData(api.POST('/members/{id}/sign-in-code', { params })));
  }, 'inline');

  if (code) {
    return (
      <SingleUseCodePanel
        code={code.signInCode}
        expiresAt={code.expiresAt}
        instructions={t('staff.signInCode.instructions')}
        shareText={t('staff.signInCode.shareText', { code: code.signInCode })}
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">
        {t('staff.signInCode.message', { name: member.displayName })}
      </Text>
      <SubmitButton label={t('staff.signInCode.create')} action={createCode} />
    </>
  );
}
