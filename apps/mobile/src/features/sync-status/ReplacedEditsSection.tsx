import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, SectionHeader, VStack } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import type { ReplacedEdit } from './replaced-edits';
import { ReplacedEditSheet } from './ReplacedEditSheet';

export function ReplacedEditsSection({ edits }: { edits: ReplacedEdit[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedEditId, setSelectedEditId] = useState<string | null>(null);
  if (edits.length === 0) return null;

  return (
    <VStack>
      <SectionHeader title={t('sync.sections.replacedEdits')} />
      <RowGroup>
        {edits.map((edit) => (
          <ReplacedEditRow key={edit.id} edit={edit} onPress={() => setSelectedEditId(edit.id)} />
        ))}
      </RowGroup>
      <ReplacedEditSheet
        edit={edits.find((edit) => edit.id === selectedEditId)}
        onClose={() => setSelectedEditId(null)}
      />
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
