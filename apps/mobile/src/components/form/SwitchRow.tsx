import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useColors } from '@/theme';
import { GroupRow } from '../GroupRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  title: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so its switch only shows the state. */
export function SwitchRow({ title, leading, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} color={colors.accent} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <GroupRow title={title} leading={leading} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
