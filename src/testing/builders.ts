import {
  type Account,
  type Avatar,
  type Catalog,
  type FamiliarItem,
  MoralId,
  type Profile,
  type Story,
  Theme,
} from '@/core/api/generated';

export const ACCOUNT_ID = 'account-1';
export const PROFILE_ID = 'profile-1';
export const FAILURE_MESSAGE = 'We couldn’t finish this story; your credit was returned.';

const DAY_SECONDS = 24 * 60 * 60;

function formatLabel(id: string) {
  return id.charAt(0).toUpperCase() + id.slice(1).replace('_', ' ');
}

export function buildToken({ accountId = ACCOUNT_ID, remainingDays = 90 } = {}) {
  const claims = {
    sub: accountId,
    exp: Math.floor(Date.now() / 1000) + remainingDays * DAY_SECONDS,
  };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: ACCOUNT_ID,
    email: 'parent@example.com',
    tier: 'none',
    freeStoriesRemaining: 3,
    planStoriesRemaining: 0,
    talkStartsRemaining: 3,
    periodEnd: null,
    ...overrides,
  };
}

export function buildAvatar(overrides: Partial<Avatar> = {}): Avatar {
  return {
    ageGroup: 'child',
    skinTone: 'tone-6',
    hairStyle: 'buns',
    hairColor: 'black',
    outfit: 'pinafore',
    outfitColor: 'yellow',
    accessories: [],
    ...overrides,
  };
}

export function buildItem(overrides: Partial<FamiliarItem> = {}): FamiliarItem {
  return {
    id: crypto.randomUUID(),
    kind: 'word',
    label: 'kite',
    labelByLanguage: {},
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    displayName: 'Meera',
    ageBand: '4-5',
    language: 'en',
    pronoun: 'she',
    appearance: '',
    avatar: buildAvatar(),
    portraitUrl: '/media/portraits/meera.png?signature=1',
    defaults: {},
    isActive: true,
    nameByLanguage: {},
    items: [],
    ...overrides,
  };
}

export function buildStory(overrides: Partial<Story> = {}): Story {
  const { id = crypto.randomUUID(), status = 'ready' } = overrides;
  const readyFields = {
    coverUrl: `/media/stories/${id}/cover.jpg?signature=1`,
    closingQuestion: 'What is hard to wait for?',
    pages: [1, 2, 3, 4, 5, 6].map((index) => ({
      index,
      text: `Narration ${index}.`,
      altText: `Picture ${index}.`,
      imageUrl: `/media/stories/${id}/page-${index}.jpg?signature=1`,
      thumbUrl: `/media/stories/${id}/thumb-${index}.jpg?signature=1`,
    })),
  };
  return {
    id,
    status,
    profileId: PROFILE_ID,
    title: 'Meera and the Sleepy Egg',
    language: 'en',
    theme: 'dragons',
    moralId: 'patience',
    itemIds: [],
    progress: status === 'ready' ? 6 : 0,
    favourite: false,
    creditSource: 'free',
    createdAt: '2027-01-05T18:00:00Z',
    ...(status === 'ready' && readyFields),
    ...(status === 'failed' && { failureReason: FAILURE_MESSAGE }),
    ...overrides,
  };
}

export function buildCatalog(): Catalog {
  const buildColors = (ids: string[]) =>
    ids.map((id) => ({ id, label: formatLabel(id), color: '#b9784c' }));
  return {
    themes: Object.values(Theme).map((id) => ({ id, label: formatLabel(id) })),
    morals: Object.values(MoralId).map((id) => ({
      id,
      labelByLanguage: { en: formatLabel(id), hi: id, ml: id, fr: id },
    })),
    languages: [
      { id: 'en', label: 'English' },
      { id: 'hi', label: 'हिन्दी' },
      { id: 'ml', label: 'മലയാളം' },
      { id: 'fr', label: 'Français' },
    ],
    skinTones: buildColors(['tone-1', 'tone-6', 'tone-10']),
    hairColors: buildColors(['black', 'red']),
    outfitColors: buildColors(['yellow', 'teal']),
  };
}
