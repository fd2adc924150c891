import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { MoralId } from '@/core/api/generated';
import { useCatalog } from '@/features/catalog/catalogQueries';
import { MORAL_ICONS } from '@/features/catalog/moralIcons';
import { Chip, layoutStyles, ScrollRow, SectionHeader, TextButton } from '@/ui';

interface MoralPickerProps {
  value: MoralId;
  onChange: (moralId: MoralId) => void;
}

export function MoralPicker({ value, onChange }: MoralPickerProps): ReactNode {
  const { morals } = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  // The selected moral comes first so that it is in view, but a tap never reorders the chips.
  const [pinnedFirstId, setPinnedFirstId] = useState<MoralId>();
  const firstId = pinnedFirstId ?? value;

  function selectMoral(moralId: MoralId): void {
    setPinnedFirstId(firstId);
    onChange(moralId);
  }

  function toggleExpansion(): void {
    setPinnedFirstId(undefined);
    setIsExpanded(!isExpanded);
  }

  const chips = [
    ...morals.filter(({ id }) => id === firstId),
    ...morals.filter(({ id }) => id !== firstId),
  ].map(({ id, labelByLanguage }) => (
    <Chip
      key={id}
      role="radio"
      label={labelByLanguage.en}
      icon={MORAL_ICONS[id]}
      isSelected={id === value}
      onPress={() => selectMoral(id)}
    />
  ));
  return (
    <View>
      <SectionHeader title="A gentle lesson">
        <TextButton
          label={isExpanded ? 'Fewer' : `All ${morals.length}`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={toggleExpansion}
        />
      </SectionHeader>
      <View role="radiogroup" aria-label="Lesson" style={isExpanded && layoutStyles.wrapRow}>
        {isExpanded ? chips : <ScrollRow>{chips}</ScrollRow>}
      </View>
    </View>
  );
}
