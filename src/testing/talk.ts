import { HttpResponse } from 'msw';

import type { TalkActivity, TalkSession, TalkStartInput } from '@/core/api/generated';

import { mockEndpoint } from './mockApi';

const ACTIVITIES: TalkActivity[] = [
  {
    id: 'hello',
    skill: 'first_words',
    title: 'Hello, friends!',
    summary: 'Wave together.',
    pictureUrl: '/media/talk-icons/hello.png?signature=1',
  },
  {
    id: 'knock-knock',
    skill: 'turn_taking',
    title: 'Knock, knock',
    summary: 'Take turns tapping.',
    pictureUrl: '/media/talk-icons/knock-knock.png?signature=1',
  },
];

export function mockTalkActivities() {
  return mockEndpoint('get', '/talk/activities', () => HttpResponse.json(ACTIVITIES));
}

/** Answers each start with two steps, of which the first can use a story and names the one chosen. */
export function mockTalkStart() {
  return mockEndpoint<TalkStartInput>('post', '/talk/start', ({ body }) => {
    const lines = [`Look at ${body.storyId ?? 'this'}!`, 'Bye-bye!'];
    return HttpResponse.json<TalkSession>({
      steps: lines.map((line, index) => ({
        line,
        tip: `Tip ${index + 1}.`,
        pictureUrl: `/media/talk-pictures/${index + 1}.jpg?signature=1`,
        altText: `Picture ${index + 1}.`,
        canUseStory: index === 0,
      })),
    });
  });
}
