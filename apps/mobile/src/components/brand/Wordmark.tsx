import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Rect } from 'react-native-svg';
import { useColors } from '@/theme';
import { HStack } from '../Stack';
import { Text } from '../Text';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <HStack gap="md">
      <Svg aria-hidden width={36} height={36} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.accent} />
        <G fill={colors.onAccent}>
          <Rect x={12} y={17} width={7} height={30} rx={1.5} />
          <Rect x={21.5} y={21} width={3} height={26} rx={1.2} />
          <Rect x={27} y={14} width={5} height={33} rx={1.5} />
          <Rect x={34.5} y={19} width={2.5} height={28} rx={1.2} />
          <Rect x={46.5} y={18} width={6.5} height={29} rx={1.5} transform="rotate(-15 46.5 47)" />
        </G>
      </Svg>
      <Text variant="detailTitle">{t('common.appName')}</Text>
    </HStack>
  );
}
