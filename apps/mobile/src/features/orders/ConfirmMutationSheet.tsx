import type { Mutation } from '@spineout/logic';
import type { ComponentProps, ReactNode } from 'react';
import { ConfirmSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';

type ConfirmMutationSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isBusy' | 'errorMessage'
> & { buildMutation: () => Mutation };

/** Executes a mutation after confirmation. The sheet closes on success and shows a failure. */
export function ConfirmMutationSheet({
  buildMutation,
  ...sheetProps
}: ConfirmMutationSheetProps): ReactNode {
  const { executeMutations } = useSession();
  const { run, isBusy, errorMessage } = useAction(async () => {
    await executeMutations([buildMutation()]);
    sheetProps.onClose();
  }, 'inline');
  return (
    <ConfirmSheet {...sheetProps} isBusy={isBusy} errorMessage={errorMessage} onConfirm={run} />
  );
}
