import type { ReactNode } from 'react';
import { Button, Notice } from '@/components';
import type { Action } from '@/features/errors/useAction';

interface SubmitButtonProps {
  label: string;
  /** An action whose errors are shown `inline`. */
  action: Action<[]>;
  variant?: 'primary' | 'secondary' | 'destructive';
}

/** A button that runs `action`, below the action's last failure. */
export function SubmitButton({ label, action, variant }: SubmitButtonProps): ReactNode {
  return (
    <>
      {action.errorMessage !== null && <Notice tone="error" message={action.errorMessage} />}
      <Button label={label} variant={variant} isBusy={action.isBusy} onPress={action.run} />
    </>
  );
}
