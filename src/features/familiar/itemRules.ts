import Joi from 'joi';

import type { Avatar, FamiliarItem, FamiliarItemInput } from '@/core/api/generated';
import { createTextSchema, normalizeText } from '@/core/forms/text';
import {
  buildSpellings,
  createSpellingsSchema,
  type Spellings,
} from '@/features/profiles/spellings';

export const MAX_ITEM_COUNT = 50;
export const MAX_LABEL_LENGTH = 40;
export const MAX_RELATION_LENGTH = 40;

/** The values of the form for a person, word or place. */
export interface ItemDraft {
  label: string;
  labelByLanguage: Spellings;
  relation: string;
  /** Null for a word or place, and for a person who has the default look of their relation. */
  avatar: Avatar | null;
}

export function areLabelsEqual(first: string, second: string): boolean {
  return normalizeText(first).toLowerCase() === normalizeText(second).toLowerCase();
}

export function createItemSchema(
  emptyMessage: string,
  usedLabels: string[],
): Joi.ObjectSchema<ItemDraft> {
  return Joi.object<ItemDraft>({
    label: createTextSchema(MAX_LABEL_LENGTH, emptyMessage).custom((label: string, helpers) =>
      usedLabels.some((usedLabel) => areLabelsEqual(usedLabel, label))
        ? helpers.message({ custom: 'That one is already on the list.' })
        : label,
    ),
    labelByLanguage: createSpellingsSchema(MAX_LABEL_LENGTH),
    relation: createTextSchema(MAX_RELATION_LENGTH),
    avatar: Joi.any(),
  });
}

export function buildItemInput(item: FamiliarItem): FamiliarItemInput {
  const { kind, label, relation = '', avatar } = item;
  return { kind, label, relation, avatar, labelByLanguage: buildSpellings(item.labelByLanguage) };
}
