import { hashKey } from '@tanstack/react-query';

import { DisplayableError, getApiError } from '@/core/api/errors';
import type { Profile } from '@/core/api/generated';

import { removeItem, saveItem } from './itemActions';
import { buildItemInput } from './itemRules';
import { isSamePerson, listPeople, type Person } from './people';

/** The server refused a field of one person. The message names the person. */
export class PersonRejectedError extends DisplayableError {}

function haveEqualFields(first: Person, second: Person): boolean {
  return hashKey([buildItemInput(first)]) === hashKey([buildItemInput(second)]);
}

/**
 * Makes the stored people of `profile` equal `people`. It deletes only those among `knownPeople`,
 * so that a person added on another device stays.
 */
export async function syncPeople(
  profile: Profile,
  people: Person[],
  knownPeople: Person[],
): Promise<void> {
  const storedPeople = listPeople(profile.items);
  const removedPeople = storedPeople.filter(
    (stored) =>
      knownPeople.some((known) => isSamePerson(known, stored)) &&
      !people.some((person) => person.id === stored.id || haveEqualFields(person, stored)),
  );
  const changedPeople = people.filter(
    (person) => !storedPeople.some((stored) => haveEqualFields(person, stored)),
  );

  for (const { id } of removedPeople) await removeItem(profile, id);
  for (const person of changedPeople) {
    await saveItem(profile, person).catch((error: unknown) => {
      const apiError = getApiError(error);
      throw apiError?.field
        ? new PersonRejectedError(`We couldn’t save ${person.label}. ${apiError.message}`)
        : error;
    });
  }
}
