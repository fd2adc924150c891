import { HttpResponse } from 'msw';

import type {
  AvatarPreview,
  AvatarPreviewInput,
  FamiliarItem,
  FamiliarItemInput,
  Profile,
  ProfileInput,
} from '@/core/api/generated';
import { upsertById } from '@/features/profiles/profileQueries';

import { buildAvatar, buildItem, buildProfile } from './builders';
import { apiState, mockEndpoint } from './mockApi';

export function buildPerson(label: string, overrides: Partial<FamiliarItem> = {}) {
  return buildItem({
    kind: 'person',
    label,
    avatar: buildAvatar({ ageGroup: 'adult' }),
    portraitUrl: '/media/portraits/person.png?signature=1',
    ...overrides,
  });
}

function buildOptions(...ids: string[]) {
  return ids.map((id) => ({ id, label: id, pictureUrl: `/media/portraits/${id}.png` }));
}

/** Understands one appearance term, "red hair", and one relation, "Grandmother". */
function buildAvatarPreview({ avatar, person, appearance }: AvatarPreviewInput): AvatarPreview {
  const personAgeGroup = person?.relation === 'Grandmother' ? 'elder' : 'adult';
  const baseAvatar =
    avatar ?? buildAvatar(person && { ...person.childAvatar, ageGroup: personAgeGroup });
  const hasRedHair = appearance?.includes('red hair');
  return {
    avatar: hasRedHair ? { ...baseAvatar, hairColor: 'red' } : baseAvatar,
    portraitUrl: '/media/portraits/preview.png?signature=1',
    recognizedTerms: hasRedHair ? ['red hair'] : [],
    hairStyles: buildOptions('buns', 'curls'),
    accessories:
      baseAvatar.ageGroup === 'baby'
        ? []
        : buildOptions('round-glasses', 'square-glasses', 'freckles'),
    outfits: buildOptions('pinafore', 'kurta'),
    animals: buildOptions('puppy', 'kitten'),
  };
}

function findDrawnLabel(label: string) {
  return label === 'kite' ? 'a kite' : undefined;
}

/** Reads the ids of a path of the form /profiles/{profileId}/items/{itemId}. */
function parseIds(url: URL) {
  const [, , profileId, , itemId = crypto.randomUUID()] = url.pathname.split('/');
  return { profile: apiState.profiles.find(({ id }) => id === profileId)!, itemId };
}

export function storeProfile(input: ProfileInput): Profile {
  const items = apiState.profiles.find(({ id }) => id === input.id)?.items ?? [];
  const profile = buildProfile({ isActive: false, ...input, items });
  apiState.profiles = upsertById(apiState.profiles, profile);
  return profile;
}

export function storeItem(url: URL, input: FamiliarItemInput): FamiliarItem {
  const { profile, itemId } = parseIds(url);
  const fields = { ...input, id: itemId, drawnAs: findDrawnLabel(input.label) };
  const item = input.kind === 'person' ? buildPerson(input.label, fields) : buildItem(fields);
  profile.items = upsertById(profile.items, item);
  return item;
}

export function listStoredLabels(profileIndex = 0) {
  return apiState.profiles[profileIndex]?.items.map(({ label }) => label);
}

/** Serves previews, and applies the writes of profiles and items to `apiState`. */
export function mockFamilyApi() {
  mockEndpoint<AvatarPreviewInput>('post', '/avatars/preview', ({ body }) =>
    HttpResponse.json(buildAvatarPreview(body)),
  );
  mockEndpoint<FamiliarItemInput>('post', '/items/preview', ({ body }) =>
    HttpResponse.json({ drawnAs: findDrawnLabel(body.label) }),
  );
  mockEndpoint<ProfileInput>('post', '/profiles', ({ body }) =>
    HttpResponse.json(storeProfile({ id: crypto.randomUUID(), ...body })),
  );
  mockEndpoint<ProfileInput>('put', '/profiles/:profileId', ({ url, body }) =>
    HttpResponse.json(storeProfile({ ...body, id: parseIds(url).profile.id })),
  );
  mockEndpoint('delete', '/profiles/:profileId', ({ url }) => {
    const { profile } = parseIds(url);
    apiState.profiles = apiState.profiles.filter(({ id }) => id !== profile.id);
    apiState.stories = apiState.stories.filter(({ profileId }) => profileId !== profile.id);
    return new HttpResponse(null, { status: 204 });
  });
  mockEndpoint<FamiliarItemInput>('post', '/profiles/:profileId/items', ({ url, body }) =>
    HttpResponse.json(storeItem(url, body)),
  );
  mockEndpoint<FamiliarItemInput>('put', '/profiles/:profileId/items/:itemId', ({ url, body }) =>
    HttpResponse.json(storeItem(url, body)),
  );
  mockEndpoint('delete', '/profiles/:profileId/items/:itemId', ({ url }) => {
    const { profile, itemId } = parseIds(url);
    profile.items = profile.items.filter(({ id }) => id !== itemId);
    return new HttpResponse(null, { status: 204 });
  });
}
