import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Linking, Platform } from 'react-native';

import type { Account } from '@/core/api/generated';
import { unavailableBilling } from '@/core/services/phone/billing';
import { getServices } from '@/core/services/registry';
import type { BillingService } from '@/core/services/types';
import { buildAccount } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { apiState, buildErrorResponse, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const RECEIPT = { store: 'app_store', receipt: 'signed-transaction' };
const SUBSCRIBER = buildAccount({
  tier: 't30',
  freeStoriesRemaining: 0,
  planStoriesRemaining: 28,
  talkStartsRemaining: null,
  periodEnd: new Date(2027, 1, 9, 12).toISOString(),
});

function mockBilling(overrides: Partial<BillingService> = {}) {
  getServices().billing = {
    ...unavailableBilling,
    getPrices: async () => ({ t15: '₹299', t30: '₹499', t60: '₹799' }),
    purchase: async () => ({ status: 'purchased', receipt: RECEIPT }),
    restore: async () => RECEIPT,
    ...overrides,
  };
}

function mockReceiptEndpoint(account: Account) {
  return mockEndpoint('post', '/billing/receipts', () => {
    apiState.account = account;
    return HttpResponse.json(account);
  });
}

beforeEach(() => mockBilling());

test('shows the current plan with its remaining stories and renewal date', async () => {
  await renderApp({ route: '/plans', account: SUBSCRIBER });

  expect(await screen.findByRole('radio', { name: /^30 stories.*₹499. Your plan/ })).toBeChecked();
  expect(screen.getByText('28 stories left')).toBeOnTheScreen();
  expect(screen.getByText('Renews 9 February')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'This is your plan' })).toBeDisabled();
});

test.each([
  ['stories', 'You’ve used your three free stories.'],
  ['talk', 'You’ve used your three free talk activities.'],
  ['sleep', 'Sleep sounds come with every plan.'],
  ['pdf', 'PDFs come with the 60-story plan.'],
])('says why it opened for the reason %s', async (reason, expected) => {
  const account = buildAccount({ freeStoriesRemaining: 0, talkStartsRemaining: 0 });

  await renderApp({ route: `/plans?reason=${reason}`, account });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a purchase sends the store’s receipt to the server', async () => {
  const requests = mockReceiptEndpoint(SUBSCRIBER);
  await renderApp({ route: '/plans' });

  await pressButton('Choose 30 stories');

  expect(await screen.findByText('Your plan has started.')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([RECEIPT]);
});

test.each([
  ['is outside the app', 'nextPath=https://example.com'],
  ['needs a higher tier', 'reason=pdf&nextPath=/stories/story-1/pdf'],
])('returns to Home after a purchase when nextPath %s', async (_name, query) => {
  mockReceiptEndpoint(SUBSCRIBER);
  const { user } = await renderApp({ route: `/plans?${query}` });
  await user.press(await screen.findByRole('radio', { name: /^30 stories/ }));
  await pressButton('Choose 30 stories');

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('warns when the selected tier lacks the feature that the sheet opened for', async () => {
  const { user } = await renderApp({ route: '/plans?reason=talk' });

  await user.press(await screen.findByRole('radio', { name: /^15 stories/ }));

  expect(screen.getByText('Unlimited talk activities aren’t in this plan.')).toBeOnTheScreen();
});

test('a downgrade says when the new plan starts', async () => {
  mockReceiptEndpoint(SUBSCRIBER);
  const { user } = await renderApp({ route: '/plans', account: SUBSCRIBER });
  await user.press(await screen.findByRole('radio', { name: /^15 stories/ }));

  await pressButton('Choose 15 stories');

  expect(await screen.findByText(/^Your new plan starts on 9 February/)).toBeOnTheScreen();
});

test('a cancelled purchase says that nothing was charged', async () => {
  mockBilling({ purchase: async () => ({ status: 'cancelled' }) });
  await renderApp({ route: '/plans' });

  await pressButton('Choose 30 stories');

  expect(await screen.findByText('Purchase cancelled. You weren’t charged.')).toBeOnTheScreen();
});

test('a failed purchase can be tried again', async () => {
  mockBilling({ purchase: () => Promise.reject(new Error('Card declined')) });
  await renderApp({ route: '/plans' });

  await pressButton('Choose 30 stories');

  expect(await screen.findByText(/^The purchase didn’t go through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose 30 stories' })).toBeEnabled();
});

test('offers a restore, not a second charge, when a paid receipt did not reach the server', async () => {
  const getTier = jest.fn().mockResolvedValueOnce('none').mockResolvedValue('t30');
  mockBilling({ getTier });
  mockEndpoint('post', '/billing/receipts', () => new HttpResponse(null, { status: 500 }));
  await renderApp({ route: '/plans' });
  await pressButton('Choose 30 stories');
  await screen.findByText(/^Your purchase is safe/);
  mockReceiptEndpoint(SUBSCRIBER);

  await pressButton('Restore 30 stories');

  expect(await screen.findByText('Your plan is restored.')).toBeOnTheScreen();
});

test('shows the server’s reason for refusing a restored receipt', async () => {
  const message = 'This plan belongs to another Lullaleaf account.';
  mockEndpoint('post', '/billing/receipts', () => buildErrorResponse(409, message));
  await renderApp({ route: '/plans' });

  await pressButton('Restore purchases');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('Try again loads prices that failed', async () => {
  mockBilling({ getPrices: () => Promise.reject(new Error('Store timeout')) });
  await renderApp({ route: '/plans' });
  await screen.findByText(/^We couldn’t reach the store/);
  mockBilling();

  await pressButton('Try again');

  expect(await screen.findByText('₹499')).toBeOnTheScreen();
});

test('the production billing service shows purchases as unavailable', async () => {
  getServices().billing = unavailableBilling;

  await renderApp({ route: '/plans' });

  expect(await screen.findByText(/^Plans can’t be bought in this version yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose 30 stories' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('Manage subscription opens the platform’s store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  await renderApp({ route: '/plans' });

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});
