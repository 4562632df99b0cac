import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, TitledRowGroup, useSheet } from '@/components';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { useAccount } from '@/features/session/AccountContext';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const signOutSheet = useSheet();
  return (
    <>
      <TitledRowGroup title={t('settings.sections.account')}>
        <GroupRow
          title={t('settings.password.title')}
          leading={<IconTile icon={KeyRound} />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <GroupRow
          title={t('auth.signOut')}
          leading={<IconTile icon={LogOut} />}
          trailing={null}
          onPress={signOutSheet.open}
        />
      </TitledRowGroup>
      {isAdmin && (
        <RowGroup>
          <GroupRow
            title={t('settings.deletion.title')}
            titleColor="error"
            leading={<IconTile icon={Trash2} color="error" />}
            onPress={() => navigation.navigate('DeleteStore')}
          />
        </RowGroup>
      )}
      <SignOutSheet {...signOutSheet.props} />
    </>
  );
}
