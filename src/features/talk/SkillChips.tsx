import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { TalkSkill } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { Chip, ScrollRow } from '@/ui';

import { SKILL_LABELS } from './skills';

const SKILLS = Object.values(TalkSkill);

interface SkillChipsProps {
  selectedSkill: TalkSkill;
  onSelect: (skill: TalkSkill) => void;
}

export function SkillChips({ selectedSkill, onSelect }: SkillChipsProps): ReactNode {
  const rowRef = useRef<ScrollView>(null);

  /** Also scrolls to the nearer end, which brings the chip and its neighbour into view. */
  function selectSkill(skill: TalkSkill): void {
    onSelect(skill);
    if (SKILLS.indexOf(skill) < SKILLS.length / 2) {
      rowRef.current?.scrollTo({ x: 0 });
    } else {
      rowRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollRow ref={rowRef} role="radiogroup" aria-label="Skill" contentContainerStyle={styles.row}>
      {SKILLS.map((skill) => (
        <Chip
          key={skill}
          role="radio"
          label={SKILL_LABELS[skill]}
          isSelected={skill === selectedSkill}
          onPress={() => selectSkill(skill)}
        />
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
