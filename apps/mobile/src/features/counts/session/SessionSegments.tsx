import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useCountProgress } from '../count-hooks';
import { SESSION_SEGMENTS, type SessionSegment } from './session-queries';

interface SessionSegmentsProps {
  countId: string;
  value: SessionSegment;
  onChange: (segment: SessionSegment) => void;
}

export const SessionSegments = memo(function SessionSegments({
  countId,
  ...controlProps
}: SessionSegmentsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { countedLineCount, lineCount } = useCountProgress(countId);
  const lineCounts = { counted: countedLineCount, uncounted: lineCount - countedLineCount };
  const segments = SESSION_SEGMENTS.map((value) => ({
    value,
    label: t(`counts.session.segments.${value}`, { qty: formatCount(lineCounts[value]) }),
  }));
  return <SegmentedControl segments={segments} {...controlProps} />;
});
