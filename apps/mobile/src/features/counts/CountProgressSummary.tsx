import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, ProgressTrack, Text, VStack } from '@/components';
import { useCountProgress } from './count-hooks';

export function CountProgressSummary({ countId }: { countId: string }): ReactNode {
  const { t } = useTranslation();
  const { countedLineCount, lineCount } = useCountProgress(countId);
  const percent = Math.floor((100 * countedLineCount) / Math.max(1, lineCount));
  const label = t('counts.progress', { countedLineCount, count: lineCount });
  return (
    <VStack gap="sm">
      <HStack style={styles.figures}>
        <Text variant="detailTitle">{t('counts.percent', { percent })}</Text>
        <Text variant="code" color="textSecondary">
          {label}
        </Text>
      </HStack>
      <ProgressTrack fraction={percent / 100} label={label} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
