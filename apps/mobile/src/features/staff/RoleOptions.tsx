import type { Role } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow, RowGroup } from '@/components';

const ROLES: Role[] = ['staff', 'admin'];

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {ROLES.map((role) => (
        <RadioRow
          key={role}
          title={t(`staff.roles.${role}`)}
          subtitle={t(`staff.roleDescriptions.${role}`)}
          isChecked={role === value}
          onPress={() => {
            if (role !== value) onChange(role);
          }}
        />
      ))}
    </RowGroup>
  );
}
