import {
  createProfile,
  type Profile,
  type ProfileInput,
  updateProfile,
} from '@/core/api/generated';
import { fetchAvatarPreview } from '@/features/avatar/avatarQueries';
import { listPeople } from '@/features/familiar/people';
import { syncPeople } from '@/features/familiar/peopleSync';

import { setActiveProfileId } from './activeProfile';
import type { ProfileDraft } from './profileDraft';
import { updateCachedProfiles, upsertById } from './profileQueries';

async function buildProfileInput(draft: ProfileDraft, original?: Profile): Promise<ProfileInput> {
  const { displayName, nameByLanguage, ageBand, language, pronoun, appearance } = draft;
  const { avatar } = await fetchAvatarPreview({
    avatar: draft.avatar ?? undefined,
    appearance: draft.isAppearanceApplied ? appearance : '',
  });
  // A story language from Settings would otherwise override the newly chosen language.
  const defaults =
    language === original?.language ? original.defaults : { moralId: original?.defaults.moralId };
  return { displayName, nameByLanguage, ageBand, language, pronoun, appearance, avatar, defaults };
}

/**
 * Returns the function that saves one form's drafts of `original`, or of a new profile. After a
 * failure at any request it can be called again, with any draft, and creates no duplicate.
 */
export function createProfileSaver(original?: Profile): (draft: ProfileDraft) => Promise<void> {
  const knownPeople = listPeople(original?.items ?? []);
  return async (draft) => {
    const input = await buildProfileInput(draft, original);
    const profile = original
      ? await updateProfile(draft.id, input)
      : await createProfile({ ...input, id: draft.id, isActive: true });
    await updateCachedProfiles((profiles) => upsertById(profiles, profile));
    knownPeople.push(...draft.people);
    await syncPeople(profile, draft.people, knownPeople);
    if (!original) setActiveProfileId(profile.id);
  };
}
