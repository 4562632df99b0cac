import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { useColors } from '@/theme';
import { GroupRow } from '../GroupRow';

interface SwitchRowProps {
  title: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. Screen readers and keyboards use its native switch. */
export function SwitchRow({ title, leading, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <GroupRow
        title={title}
        leading={leading}
        trailing={
          <Switch aria-label={title} value={isOn} color={colors.accent} onValueChange={onChange} />
        }
      />
    </Pressable>
  );
}
