import { randomUUID } from 'expo-crypto';
import Joi from 'joi';

import type { AgeBand, Avatar, Language, Profile, Pronoun } from '@/core/api/generated';
import { createTextSchema } from '@/core/forms/text';
import { listPeople, type Person } from '@/features/familiar/people';

import { buildSpellings, createSpellingsSchema, type Spellings } from './spellings';

export const MAX_NAME_LENGTH = 30;
export const MAX_APPEARANCE_LENGTH = 200;

export const STEPS = ['details', 'look', 'people'] as const;
export type Step = (typeof STEPS)[number];

/** The fields that can show an error, in form order. */
export const FIELD_NAMES = [
  'displayName',
  'nameByLanguage.hi',
  'nameByLanguage.ml',
  'appearance',
] as const;

/** The values of the profile form. */
export interface ProfileDraft {
  /** Chosen on the device for a new profile, which makes its creation safe to repeat. */
  id: string;
  displayName: string;
  nameByLanguage: Spellings;
  ageBand: AgeBand;
  language: Language;
  pronoun: Pronoun;
  /** The look as of the last pick. Null stands for the server's default. */
  avatar: Avatar | null;
  appearance: string;
  /** True when `appearance` changed after the last pick, and so applies on top of `avatar`. */
  isAppearanceApplied: boolean;
  people: Person[];
}

export const profileSchema = Joi.object<ProfileDraft>({
  displayName: createTextSchema(MAX_NAME_LENGTH, 'Enter your child’s name.'),
  nameByLanguage: createSpellingsSchema(MAX_NAME_LENGTH),
  appearance: createTextSchema(MAX_APPEARANCE_LENGTH),
}).unknown();

export function buildProfileDraft(profile?: Profile): ProfileDraft {
  return {
    id: profile?.id ?? randomUUID(),
    displayName: profile?.displayName ?? '',
    nameByLanguage: buildSpellings(profile?.nameByLanguage),
    ageBand: profile?.ageBand ?? '4-5',
    language: profile?.language ?? 'en',
    pronoun: profile?.pronoun ?? 'name_only',
    avatar: profile?.avatar ?? null,
    appearance: profile?.appearance ?? '',
    isAppearanceApplied: false,
    people: listPeople(profile?.items ?? []),
  };
}

export function getFieldStep(fieldName: (typeof FIELD_NAMES)[number]): Step {
  return fieldName === 'appearance' ? 'look' : 'details';
}
