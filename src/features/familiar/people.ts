import type { Avatar, FamiliarItem, Profile, Pronoun } from '@/core/api/generated';

import { areLabelsEqual } from './itemRules';

/** A familiar person. Until the person is stored, `id` is unique but unknown to the profile. */
export interface Person extends FamiliarItem {
  avatar: Avatar;
  portraitUrl: string;
}

const SIBLING_RELATION_BY_PRONOUN: Record<Pronoun, string> = {
  she: 'Sister',
  he: 'Brother',
  name_only: 'Sibling',
};

export function listPeople(items: FamiliarItem[]): Person[] {
  return items.filter((item): item is Person => item.kind === 'person');
}

function buildSibling(profile: Profile): Person {
  return {
    id: profile.id,
    kind: 'person',
    label: profile.displayName,
    labelByLanguage: profile.nameByLanguage,
    relation: SIBLING_RELATION_BY_PRONOUN[profile.pronoun],
    avatar: profile.avatar,
    portraitUrl: profile.portraitUrl,
  };
}

export function isSamePerson(first: Person, second: Person): boolean {
  return first.id === second.id || areLabelsEqual(first.label, second.label);
}

/** Returns the siblings of `child` and their people, once each, without those in `people`. */
export function listFamilySuggestions(
  profiles: Profile[],
  child: Pick<Profile, 'id' | 'displayName'>,
  people: Person[],
): Person[] {
  const siblings = profiles.filter(({ id }) => id !== child.id);
  const candidates = [
    ...siblings.map(buildSibling),
    ...siblings.flatMap(({ items }) => listPeople(items)),
  ];
  return candidates.filter(
    (candidate, index) =>
      !areLabelsEqual(candidate.label, child.displayName) &&
      ![...people, ...candidates.slice(0, index)].some((other) => isSamePerson(other, candidate)),
  );
}
