import type { Mutation } from '@spineout/logic';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  GroupRow,
  IconTile,
  Notice,
  RowGroup,
  SectionHeader,
  Text,
  VStack,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import type { ReplacedEdit } from './replaced-edits';

export function ReplacedEditsSection({ edits }: { edits: ReplacedEdit[] }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const [selectedEdit, setSelectedEdit] = useState<ReplacedEdit | null>(null);
  const restore = useAction(async (mutation: Mutation) => {
    await executeMutations([mutation]);
    setSelectedEdit(null);
    showToast({ message: t('sync.conflicts.restored') });
  });
  if (edits.length === 0) return null;

  const restoration = selectedEdit?.restoration;
  return (
    <VStack>
      <SectionHeader title={t('sync.sections.replacedEdits')} />
      <RowGroup>
        {edits.map((edit) => (
          <ReplacedEditRow key={edit.id} edit={edit} onPress={() => setSelectedEdit(edit)} />
        ))}
      </RowGroup>

      <BottomSheet
        isOpen={selectedEdit !== null}
        onClose={() => setSelectedEdit(null)}
        title={joinDetails(selectedEdit?.subject, selectedEdit?.fieldLabel)}
      >
        <Text color="textSecondary">{t('sync.conflicts.sheetMessage')}</Text>
        <RowGroup>
          <GroupRow title={t('sync.conflicts.kept')} subtitle={selectedEdit?.winningText} />
          <GroupRow title={t('sync.conflicts.lost')} subtitle={selectedEdit?.losingText} />
        </RowGroup>
        {restoration === null && <Notice tone="success" message={t('sync.conflicts.isRestored')} />}
        {restoration && !isReadOnly && (
          <Button label={t('sync.conflicts.restore')} onPress={() => restore.run(restoration)} />
        )}
      </BottomSheet>
    </VStack>
  );
}

function ReplacedEditRow({
  edit,
  onPress,
}: {
  edit: ReplacedEdit;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  switch (edit.kind) {
    case 'duplicate_product':
      return (
        <GroupRow
          title={edit.subject}
          subtitle={t('sync.conflicts.duplicate')}
          leading={<IconTile icon={Merge} />}
          onPress={edit.restoration ? onPress : undefined}
        />
      );
    case 'lost_reservation':
      return (
        <GroupRow
          title={edit.subject}
          subtitle={t('orders.changes.lostReservation')}
          leading={<IconTile icon={BookmarkX} />}
        />
      );
    case 'concurrent_edit':
      return (
        <GroupRow
          title={joinDetails(edit.subject, edit.fieldLabel)}
          subtitle={t('sync.conflicts.replaced', {
            losing: edit.losingText,
            winning: edit.winningText,
          })}
          leading={<IconTile icon={History} />}
          onPress={onPress}
        />
      );
  }
}
