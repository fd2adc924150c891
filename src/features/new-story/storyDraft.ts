import Joi from 'joi';

import {
  type FamiliarItem,
  MoralId,
  type Profile,
  type Story,
  type StoryInput,
} from '@/core/api/generated';
import { createTextSchema, normalizeText } from '@/core/forms/text';

export const MAX_ITEM_COUNT = 3;
export const CUSTOM_THEME_LIMIT = 80;
export const SETTING_NOTE_LIMIT = 200;

export type StoryDraft = Required<StoryInput>;

export function createDraftSchema(items: FamiliarItem[]): Joi.ObjectSchema<StoryDraft> {
  const requireWord: Joi.CustomValidator<string[]> = (itemIds, helpers) =>
    items.some(({ id, kind }) => kind === 'word' && itemIds.includes(id))
      ? itemIds
      : helpers.message({ custom: 'Choose at least one word for the story to be about.' });
  return Joi.object<StoryDraft>({
    theme: Joi.string(),
    customTheme: Joi.when('theme', {
      is: 'custom',
      then: createTextSchema(CUSTOM_THEME_LIMIT, 'Tell us your idea in a few words.'),
    }),
    itemIds: Joi.when('theme', { is: 'familiar_words', then: Joi.custom(requireWord) }),
    settingNote: createTextSchema(SETTING_NOTE_LIMIT),
  }).unknown();
}

function findLeastUsedMoral(stories: Story[]): MoralId {
  const countUses = (moralId: MoralId): number =>
    stories.filter((story) => story.moralId === moralId).length;
  return Object.values(MoralId).reduce((best, next) =>
    countUses(next) < countUses(best) ? next : best,
  );
}

/** Returns a draft that can be submitted as it is. `stories` are the child's, newest first. */
export function createDefaultDraft(profile: Profile, stories: Story[]): StoryDraft {
  const lastTheme = stories.find(
    ({ theme }) => theme !== 'custom' && theme !== 'familiar_words',
  )?.theme;
  const firstPerson = profile.items.find(({ kind }) => kind === 'person');
  return {
    profileId: profile.id,
    theme: lastTheme ?? 'animals',
    customTheme: '',
    moralId: profile.defaults.moralId ?? findLeastUsedMoral(stories),
    language: profile.defaults.language ?? profile.language,
    itemIds: firstPerson ? [firstPerson.id] : [],
    settingNote: '',
  };
}

/** Returns the choices of `story`, without the items that have been deleted since. */
export function createRetryDraft(profile: Profile, story: Story): StoryDraft {
  return {
    profileId: profile.id,
    theme: story.theme,
    customTheme: story.customTheme ?? '',
    moralId: story.moralId,
    language: story.language,
    itemIds: story.itemIds.filter((itemId) => profile.items.some(({ id }) => id === itemId)),
    settingNote: story.settingNote ?? '',
  };
}

export function convertDraftToInput(draft: StoryDraft): StoryInput {
  return {
    ...draft,
    customTheme: draft.theme === 'custom' ? normalizeText(draft.customTheme) : undefined,
    settingNote: normalizeText(draft.settingNote) || undefined,
  };
}
