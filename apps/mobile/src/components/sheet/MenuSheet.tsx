import type { ReactNode } from 'react';
import { GroupRow } from '../GroupRow';
import type { IconSource } from '../Icon';
import { IconTile } from '../IconTile';
import { RowGroup } from '../RowGroup';
import { BottomSheet } from './BottomSheet';
import type { SheetProps } from './SheetPanel';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface MenuSheetProps extends SheetProps {
  title: string;
  actions: MenuAction[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactNode {
  const visibleActions = actions.filter((action) => !action.isHidden);
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {visibleActions.map((action, index) => (
          <GroupRow
            key={index}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            leading={
              <IconTile icon={action.icon} color={action.isDestructive ? 'error' : undefined} />
            }
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
