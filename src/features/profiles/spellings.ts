import Joi from 'joi';

import type { SpellingByLanguage } from '@/core/api/generated';
import { createTextSchema } from '@/core/forms/text';

export type Spellings = Required<SpellingByLanguage>;

export function buildSpellings(spellings?: SpellingByLanguage): Spellings {
  return { hi: '', ml: '', ...spellings };
}

export function createSpellingsSchema(characterLimit: number): Joi.ObjectSchema<Spellings> {
  return Joi.object({ hi: createTextSchema(characterLimit), ml: createTextSchema(characterLimit) });
}
