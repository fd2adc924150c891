import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { RefreshControl } from 'react-native';

import type { Story } from '@/core/api/generated';
import { buildProfile, buildStory } from '@/testing/builders';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import {
  apiState,
  buildErrorResponse,
  disconnectApi,
  mockApi,
  mockEndpoint,
} from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const SEARCH_LABEL = 'Search titles or words';
const SIBLING = buildProfile({ id: 'profile-2', displayName: 'Leo', isActive: false });

async function openLibrary(stories: Story[], profiles = [buildProfile()]) {
  const { user } = await renderApp({ route: '/library', stories, profiles });
  const [firstTile] = await screen.findAllByTestId('story-tile');
  return { user, firstTile: firstTile! };
}

function getShownTitles() {
  return screen
    .queryAllByTestId('story-tile')
    .map((tile) => tile.props.accessibilityLabel.split('.')[0]);
}

async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  fireEvent(refreshControl, 'refresh');
  await waitFor(() => expect(refreshControl.props.refreshing).toBe(false));
}

describe('states', () => {
  test('an empty library offers New Story', async () => {
    await renderApp({ route: '/library' });

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New story' })).toBeEnabled();
  });

  test('a failed first sync can be retried', async () => {
    mockEndpoint('get', '/stories', () => buildErrorResponse(500));
    await renderApp({ route: '/library', stories: [buildStory({ title: 'Kite' })] });
    await screen.findByText('We couldn’t load your stories');
    mockApi.resetHandlers();

    await pressButton('Try again');

    expect(await screen.findByText('Kite')).toBeOnTheScreen();
  });

  test('stories are grouped by month and year, newest first', async () => {
    const createdAts = ['2020-03-10', '2021-03-10', '2021-03-12', '2021-02-10'];

    await openLibrary(createdAts.map((createdAt) => buildStory({ createdAt })));

    const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /\d{4}/ });
    expect(firstHeading).toHaveTextContent('March 2021');
    expect(secondHeading).toHaveTextContent('February 2021');
    expect(screen.getByText('2 stories')).toBeOnTheScreen();
  });

  test('a failed story says that the credit was returned and offers Try again', async () => {
    await openLibrary([buildStory({ status: 'failed' })]);

    expect(screen.getByText(/Your credit was returned/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('pull to refresh shows what another device made, changed and deleted', async () => {
    const changed = buildStory({ title: 'Changed' });
    await openLibrary([changed, buildStory({ title: 'Deleted' })]);
    apiState.stories = [{ ...changed, favourite: true }, buildStory({ title: 'Made' })];

    await pullToRefresh();

    expect(getShownTitles().sort()).toEqual(['Changed', 'Made']);
    expect(screen.getByRole('button', { name: /^Changed\. Favourite/ })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('search, favourites, month and child combine while offline', async () => {
    const matching = { favourite: true, profileId: SIBLING.id, createdAt: '2021-03-10' };
    const { user } = await openLibrary(
      [
        buildStory({ ...matching, title: 'Kite in April', createdAt: '2021-04-10' }),
        buildStory({ ...matching, title: 'Kite of Meera', profileId: buildProfile().id }),
        buildStory({ ...matching, title: 'Kite without a heart', favourite: false }),
        buildStory({ ...matching, title: 'Boat' }),
        buildStory({ ...matching, title: 'Kite' }),
      ],
      [buildProfile(), SIBLING],
    );
    disconnectApi();
    await pullToRefresh();
    await screen.findByText(/You’re offline/);

    await fillField(SEARCH_LABEL, 'kite');
    await selectOption('Favourites', 'checkbox');
    await pressButton(/Filter by month/);
    await user.press(screen.getByRole('radio', { name: 'March 2021, 2 stories' }));
    await pressButton(/Filter by child/);
    await user.press(screen.getByRole('radio', { name: 'Leo, 1 story' }));

    expect(getShownTitles()).toEqual(['Kite']);
  });

  test('an only child has no child filter', async () => {
    await openLibrary([buildStory()]);

    expect(screen.queryByRole('button', { name: /Filter by child/ })).not.toBeOnTheScreen();
  });

  test('a search without results says "Nothing matches", not "No stories yet"', async () => {
    await openLibrary([buildStory()]);

    await fillField(SEARCH_LABEL, 'zebra');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
    expect(screen.queryByText('No stories yet')).not.toBeOnTheScreen();
  });

  test('Show all stories clears the search and the filters', async () => {
    await openLibrary([buildStory({ title: 'Kite' })]);
    await fillField(SEARCH_LABEL, 'zebra');
    await selectOption('Favourites', 'checkbox');

    await pressButton('Show all stories');

    expect(getShownTitles()).toEqual(['Kite']);
  });
});

describe('deletion', () => {
  const acceptDeletions = () =>
    mockEndpoint('delete', '/stories/:storyId', () => new HttpResponse(null, { status: 204 }));

  test('a long press and a confirmation delete the story', async () => {
    const story = buildStory();
    const requests = acceptDeletions();
    const { user, firstTile } = await openLibrary([story]);

    await user.longPress(firstTile);
    await pressButton('Delete story');

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
    expect(requests.map(({ url }) => url.pathname)).toEqual([`/stories/${story.id}`]);
  });

  test('the accessibility action opens a confirmation that names the story', async () => {
    const { firstTile } = await openLibrary([buildStory({ title: 'Kite' })]);

    fireEvent(firstTile, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(await screen.findByText(/“Kite” and its six pictures/)).toBeOnTheScreen();
  });

  test('cancelling the confirmation deletes nothing', async () => {
    const requests = acceptDeletions();
    const { user, firstTile } = await openLibrary([buildStory({ title: 'Kite' })]);
    await user.longPress(firstTile);

    await pressButton('Keep it');

    expect(getShownTitles()).toEqual(['Kite']);
    expect(requests).toEqual([]);
  });

  test('a refused deletion shows the error and keeps the story', async () => {
    mockEndpoint('delete', '/stories/:storyId', () => buildErrorResponse(500, 'Not now.'));
    const { user, firstTile } = await openLibrary([buildStory({ title: 'Kite' })]);
    await user.longPress(firstTile);

    await pressButton('Delete story');

    expect(await screen.findByText('Not now.')).toBeOnTheScreen();
    expect(getShownTitles()).toEqual(['Kite']);
  });

  test('deletion is disabled while offline', async () => {
    const { user, firstTile } = await openLibrary([buildStory()]);
    disconnectApi();
    await pullToRefresh();

    await user.longPress(firstTile);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete story' })).toBeDisabled(),
    );
  });
});
