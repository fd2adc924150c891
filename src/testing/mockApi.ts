import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import type { Account, Profile, Story, StoryUpdate } from '@/core/api/generated';

import { buildAccount, buildCatalog, buildProfile, buildToken } from './builders';

export const API_URL = 'http://localhost:8080';

export interface ApiState {
  account: Account;
  profiles: Profile[];
  stories: Story[];
}

/** What the default handlers serve. A test may change it at any time. */
export const apiState: ApiState = { account: buildAccount(), profiles: [], stories: [] };

export function resetApiState() {
  Object.assign(apiState, { account: buildAccount(), profiles: [buildProfile()], stories: [] });
}

export function buildErrorResponse(status: number, message = 'That did not work.', field?: string) {
  return HttpResponse.json({ code: `status_${status}`, message, field }, { status });
}

function findStory(storyId: unknown) {
  return apiState.stories.find(({ id }) => id === storyId);
}

export const mockApi = setupServer(
  http.get(`${API_URL}/health`, () => new HttpResponse()),
  http.get(`${API_URL}/auth/providers`, () => HttpResponse.json([])),
  http.post(`${API_URL}/auth/refresh`, () => HttpResponse.json({ token: buildToken() })),
  http.delete(`${API_URL}/auth/session`, () => new HttpResponse(null, { status: 204 })),
  http.get(`${API_URL}/account`, () => HttpResponse.json(apiState.account)),
  http.get(`${API_URL}/catalog`, () => HttpResponse.json(buildCatalog())),
  http.get(`${API_URL}/profiles`, () => HttpResponse.json(apiState.profiles)),
  http.get(`${API_URL}/stories`, () => HttpResponse.json({ stories: apiState.stories })),
  http.get(`${API_URL}/stories/:storyId`, ({ params }) => {
    const story = findStory(params.storyId);
    return story ? HttpResponse.json(story) : buildErrorResponse(404);
  }),
  http.patch(`${API_URL}/stories/:storyId`, async ({ params, request }) => {
    const story = findStory(params.storyId);
    if (!story) return buildErrorResponse(404);
    return HttpResponse.json(Object.assign(story, (await request.json()) as StoryUpdate));
  }),
);

export interface RecordedRequest<Body> {
  body: Body;
  headers: Headers;
  url: URL;
}

/** Answers `method path` with `createResponse`, and returns the list of the requests it receives. */
export function mockEndpoint<Body = unknown>(
  method: keyof typeof http,
  path: string,
  createResponse: (request: RecordedRequest<Body>) => Response | Promise<Response>,
) {
  const requests: RecordedRequest<Body>[] = [];
  mockApi.use(
    http[method](API_URL + path, async ({ request }) => {
      const text = await request.text();
      const recorded = {
        body: text && JSON.parse(text),
        headers: request.headers,
        url: new URL(request.url),
      };
      requests.push(recorded);
      return createResponse(recorded);
    }),
  );
  return requests;
}

/** Makes every request fail as a network error, until `mockApi.resetHandlers()`. */
export function disconnectApi() {
  mockEndpoint('all', '/*', () => HttpResponse.error());
}
