import type { PropsWithChildren, ReactNode } from 'react';
import { createThemedStyles, radii, sizes } from '@/theme';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
}

/** The label, border and message around a form control. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  useAnnouncement(hasError ? `${label}, ${errorMessage}` : undefined);
  return (
    <VStack style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <HStack style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </HStack>
      {hasError && (
        <Text role="alert" variant="secondary" color="error">
          {errorMessage}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6, paddingTop: 2 },
  frame: {
    minHeight: sizes.control,
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
