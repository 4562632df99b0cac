import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card, HStack, IconTile, Text, TextButton, VStack, type TextAction } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface AttentionCardProps {
  title: string;
  /** What the change concerned, and when it was made. */
  details?: string;
  message: string;
  actions: TextAction[];
}

export function AttentionCard({ title, details, message, actions }: AttentionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={TriangleAlert} color="error" />
      <VStack isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {details !== undefined && (
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        <HStack style={styles.actions}>
          {actions.map((action, index) => (
            <TextButton key={index} {...action} />
          ))}
        </HStack>
      </VStack>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    paddingBottom: spacing.xs,
    borderRadius: radii.group,
    borderColor: colors.error,
  },
  actions: { flexWrap: 'wrap', columnGap: spacing.xl },
}));
