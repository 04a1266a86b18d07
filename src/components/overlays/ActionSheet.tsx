import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';

import { BottomSheet } from './BottomSheet';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: SheetAction[];
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            showsChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
