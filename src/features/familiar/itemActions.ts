import { ignoreNotFoundError } from '@/core/api/errors';
import {
  createFamiliarItem,
  deleteFamiliarItem,
  type FamiliarItem,
  type Profile,
  updateFamiliarItem,
} from '@/core/api/generated';
import { updateCachedProfiles, upsertById } from '@/features/profiles/profileQueries';

import { buildItemInput } from './itemRules';

function updateCachedItems(
  profileId: string,
  update: (items: FamiliarItem[]) => FamiliarItem[],
): Promise<void> {
  return updateCachedProfiles((profiles) =>
    profiles.map((profile) =>
      profile.id === profileId ? { ...profile, items: update(profile.items) } : profile,
    ),
  );
}

/** Updates `item` when `profile` has its id, and otherwise adds it under an id from the server. */
export async function saveItem(profile: Profile, item: FamiliarItem): Promise<void> {
  const input = buildItemInput(item);
  const savedItem = profile.items.some(({ id }) => id === item.id)
    ? await updateFamiliarItem(profile.id, item.id, input)
    : await createFamiliarItem(profile.id, input);
  await updateCachedItems(profile.id, (items) => upsertById(items, savedItem));
}

export async function removeItem(profile: Profile, itemId: string): Promise<void> {
  await deleteFamiliarItem(profile.id, itemId).catch(ignoreNotFoundError);
  await updateCachedItems(profile.id, (items) => items.filter(({ id }) => id !== itemId));
}
