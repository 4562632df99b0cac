import type { Mutation } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, GroupRow, IconTile, Notice, RowGroup, Text } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import type { ReplacedEdit } from './replaced-edits';

interface ReplacedEditSheetProps {
  /** The sheet is open while this is defined. */
  edit: ReplacedEdit | undefined;
  onClose: () => void;
}

export function ReplacedEditSheet({ edit, onClose }: ReplacedEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const restore = useAction(async (mutation: Mutation) => {
    await executeMutations([mutation]);
    onClose();
    showToast({ message: t('sync.conflicts.restored') });
  });
  const restoration = edit?.restoration;

  return (
    <BottomSheet
      isOpen={edit !== undefined}
      onClose={onClose}
      title={joinDetails(edit?.subject, edit?.fieldLabel)}
    >
      <Text color="textSecondary">{t('sync.conflicts.sheetMessage')}</Text>
      {edit && (
        <RowGroup>
          <GroupRow
            title={edit.winningText}
            subtitle={t('sync.conflicts.kept')}
            leading={<IconTile icon={Check} color="success" />}
          />
          <GroupRow
            title={edit.losingText}
            subtitle={t('sync.conflicts.lost')}
            leading={<IconTile icon={History} />}
          />
        </RowGroup>
      )}
      {restoration === null && <Notice tone="success" message={t('sync.conflicts.isRestored')} />}
      {restoration && !isReadOnly && (
        <Button
          label={t('sync.conflicts.restore')}
          isBusy={restore.isBusy}
          onPress={() => restore.run(restoration)}
        />
      )}
    </BottomSheet>
  );
}
