import type { Count, Mutation } from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, GroupRow, IconTile, RowGroup } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import {
  buildExclusion,
  buildIncrement,
  buildMoveToScope,
  buildRecounts,
} from '../count-mutations';
import { CountQuantityForm } from '../CountQuantityForm';
import type { ResultEntry } from './result-entries';
import { ResultRow } from './ResultRow';

interface LineActionsSheetProps {
  count: Count;
  /** The sheet is open while this is not null. */
  entry: ResultEntry | null;
  onClose: () => void;
}

export function LineActionsSheet({ count, entry, onClose }: LineActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={entry !== null} onClose={onClose} title={t('counts.line.title')}>
      {entry && (
        <>
          <RowGroup>
            <ResultRow entry={entry} />
          </RowGroup>
          <LineActions count={count} entry={entry} onClose={onClose} />
        </>
      )}
    </BottomSheet>
  );
}

function LineActions({
  count,
  entry: { line, product, result },
  onClose,
}: LineActionsSheetProps & { entry: ResultEntry }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const [isAddingCopies, setIsAddingCopies] = useState(false);
  const lineKey = { countId: count.id, productId: product.id };

  async function saveMutations(mutations: Mutation[]): Promise<void> {
    await executeMutations(mutations);
    onClose();
  }
  const undo = useAction((mutation: Mutation) => executeMutations([mutation]));
  // Each change removes the line from the list behind the sheet, so a toast says what happened.
  const save = useAction(async (mutations: Mutation[], message: string, reversal?: Mutation) => {
    await saveMutations(mutations);
    showToast({
      message,
      action: reversal && { label: t('common.undo'), onPress: () => undo.run(reversal) },
    });
  });

  function moveToScope(): void {
    const message = t('counts.movedHere', { location: count.scopeLocation });
    save.run([buildMoveToScope(count, product.id, product.location)], message);
  }

  function toggleExclusion(): void {
    const { isExcluded } = line;
    const message = t(isExcluded ? 'counts.changes.included' : 'counts.changes.excluded', {
      title: product.title,
    });
    save.run(
      [buildExclusion({ ...lineKey, isExcluded: !isExcluded })],
      message,
      buildExclusion({ ...lineKey, isExcluded }),
    );
  }

  if (isAddingCopies) {
    // The added copies complete the quantity that was observed on the shelf, so they take its time.
    const occurredAt = line.lastScannedAt ?? undefined;
    return (
      <CountQuantityForm
        label={t('counts.line.addQtyLabel')}
        submitLabel={t('common.add')}
        initialQty={1}
        minQty={1}
        onSubmit={(increment) =>
          saveMutations([buildIncrement({ ...lineKey, increment, entryDelta: 0, occurredAt })])
        }
      />
    );
  }

  return (
    <RowGroup>
      {result.outcome === 'misplaced' && (
        <GroupRow
          title={t('counts.moveHere', { location: count.scopeLocation })}
          subtitle={t('counts.moveHereHint')}
          leading={<IconTile icon={MapPin} />}
          trailing={null}
          onPress={moveToScope}
        />
      )}
      <GroupRow
        title={t('counts.line.addCopies')}
        subtitle={t('counts.line.addCopiesHint')}
        leading={<IconTile icon={Plus} />}
        onPress={() => setIsAddingCopies(true)}
      />
      {line.firstScannedAt !== null && (
        <GroupRow
          title={t('counts.line.recount')}
          subtitle={t('counts.line.recountHint')}
          leading={<IconTile icon={RotateCcw} />}
          trailing={null}
          onPress={() => save.run(buildRecounts(count, [product.id]), t('counts.line.recountDone'))}
        />
      )}
      <GroupRow
        title={t(line.isExcluded ? 'counts.line.include' : 'counts.line.exclude')}
        subtitle={line.isExcluded ? null : t('counts.line.excludeHint')}
        leading={<IconTile icon={Ban} />}
        trailing={null}
        onPress={toggleExclusion}
      />
    </RowGroup>
  );
}
