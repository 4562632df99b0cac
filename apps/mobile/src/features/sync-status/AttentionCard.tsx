import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card, HStack, IconTile, Text, TextButton, VStack, type TextAction } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface AttentionCardProps {
  title: string;
  message: string;
  actions: TextAction[];
}

export function AttentionCard({ title, message, actions }: AttentionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={TriangleAlert} color="error" />
      <VStack isFlexible>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        <HStack style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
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
