import type { ReactNode } from 'react';

import { formatCount } from '@/core/format';
import { ListCard, ListRow, Sheet, type IconName } from '@/ui';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  storyCount: number;
  icon?: IconName;
  portraitUrl?: string;
}

interface FilterSheetProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function FilterSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: FilterSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={title}>
        {options.map(({ value, storyCount, ...rowProps }) => (
          <ListRow
            key={String(value)}
            {...rowProps}
            value={formatCount(storyCount, 'story', 'stories')}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
