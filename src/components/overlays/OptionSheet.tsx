import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { playSelectionHaptic } from '@/utils/haptics';

import { BottomSheet } from './BottomSheet';

type SheetOption<Value> = {
  value: Value;
  label: string;
  icon?: LucideIcon;
  description?: string;
};

type OptionSheetProps<Value> = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
