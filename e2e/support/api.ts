import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  Account,
  FamiliarItem,
  FamiliarItemInput,
  Profile,
  ProfileInput,
  ReceiptInput,
  Session,
  Story,
  StoryInput,
  Tier,
} from '@/core/api/generated';

import { API_URL } from './environment';

interface GenerationFaults {
  unsafePageCount?: number;
  pageDelayMs?: number;
  failingPageIndex?: number;
  /** A pause holds until the faults are set again. */
  pauseAtStatus?: Story['status'];
  pauseAtProgress?: number;
}

async function sendRequest<Body>(
  method: string,
  path: string,
  body?: unknown,
  token?: string,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export function createEmail(): string {
  return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>(
    'GET',
    `/dev/mailbox?email=${encodeURIComponent(email)}`,
  );
  return code;
}

/** Sets up one account's data through the real API. */
export class AccountApi {
  private constructor(
    readonly token: string,
    readonly account: Account,
  ) {}

  static async createAccount(): Promise<AccountApi> {
    const email = createEmail();
    await sendRequest('POST', '/auth/code', { email });
    const { token } = await sendRequest<Session>('POST', '/auth/verify', {
      email,
      code: await readSignInCode(email),
    });
    return new AccountApi(token, await sendRequest<Account>('GET', '/account', undefined, token));
  }

  sendRequest<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    return sendRequest(method, path, body, this.token);
  }

  createProfile(overrides: Partial<ProfileInput> = {}): Promise<Profile> {
    return this.sendRequest('POST', '/profiles', {
      displayName: 'Meera',
      ageBand: '4-5',
      language: 'en',
      pronoun: 'she',
      avatar: {
        ageGroup: 'child',
        skinTone: 'tone-6',
        hairStyle: 'buns',
        hairColor: 'black',
        outfit: 'pinafore',
        outfitColor: 'yellow',
        accessories: ['round-glasses'],
      },
      ...overrides,
    });
  }

  createItem(profile: Profile, item: FamiliarItemInput): Promise<FamiliarItem> {
    return this.sendRequest('POST', `/profiles/${profile.id}/items`, item);
  }

  queueStory(profile: Profile, overrides: Partial<StoryInput> = {}): Promise<Story> {
    return this.sendRequest('POST', '/stories', {
      profileId: profile.id,
      theme: 'dragons',
      moralId: 'patience',
      language: profile.language,
      itemIds: [],
      ...overrides,
    });
  }

  getStory(storyId: string): Promise<Story> {
    return this.sendRequest('GET', `/stories/${storyId}`);
  }

  async waitForStory(storyId: string, expected: Partial<Story>): Promise<Story> {
    await expect
      .poll(() => this.getStory(storyId), { timeout: 90_000, intervals: [100] })
      .toMatchObject(expected);
    return this.getStory(storyId);
  }

  async createReadyStory(profile: Profile, overrides: Partial<StoryInput> = {}): Promise<Story> {
    const story = await this.queueStory(profile, overrides);
    return this.waitForStory(story.id, { status: 'ready' });
  }

  setGenerationFaults(faults: GenerationFaults): Promise<void> {
    return this.sendRequest('PUT', '/dev/generation', { accountId: this.account.id, ...faults });
  }

  async purchaseTier(tier: Tier): Promise<Account> {
    const receipt = await this.sendRequest<ReceiptInput>('POST', '/dev/receipts', {
      accountId: this.account.id,
      tier,
    });
    return this.sendRequest('POST', '/billing/receipts', receipt);
  }
}
