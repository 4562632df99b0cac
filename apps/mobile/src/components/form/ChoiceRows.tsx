import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { GroupRow } from '../GroupRow';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow(props: ChoiceRowProps): ReactNode {
  return <ChoiceRow role="checkbox" {...props} />;
}

export function RadioRow(props: ChoiceRowProps): ReactNode {
  return <ChoiceRow role="radio" {...props} />;
}

function ChoiceRow({
  role,
  title,
  subtitle,
  isChecked,
  onPress,
}: ChoiceRowProps & { role: 'checkbox' | 'radio' }): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
      {isChecked && <Icon source={Check} size={15} color="onAccent" />}
    </View>
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <GroupRow title={title} subtitle={subtitle} leading={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.placeholder,
  },
  checkbox: { borderRadius: radii.thumbnail },
  radio: { borderRadius: radii.round },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
