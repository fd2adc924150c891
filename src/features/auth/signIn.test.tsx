import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildToken } from '@/testing/builders';
import { buildErrorResponse, disconnectApi, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

async function submitEmail(email: string) {
  const { user } = await renderApp({ token: null });
  await user.paste(await screen.findByLabelText('Your email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return { user };
}

function acceptCodeRequests() {
  return mockEndpoint('post', '/auth/code', () => new HttpResponse(null, { status: 204 }));
}

async function submitCode(code: string) {
  acceptCodeRequests();
  await submitEmail('parent@example.com');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

test('sends " Parent@Example.COM " as parent@example.com', async () => {
  const requests = acceptCodeRequests();

  await submitEmail(' Parent@Example.COM ');

  await screen.findByLabelText('Six-digit code');
  expect(requests[0]?.body).toEqual({ email: 'parent@example.com' });
});

test('shows an incomplete address at its field', async () => {
  await submitEmail('parent@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That doesn’t look like an email address.',
  );
});

test('keeps the address and offers Try again when the server is unreachable', async () => {
  disconnectApi();

  await submitEmail('parent@example.com');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('parent@example.com');
});

test.each([
  ['123 456', '123456'],
  ['012345', '012345'],
  ['Your code is 123-456.', '123456'],
])('accepts a code pasted as "%s"', async (pastedText, expectedCode) => {
  const requests = mockEndpoint('post', '/auth/verify', () =>
    HttpResponse.json({ token: buildToken() }),
  );

  await submitCode(pastedText);

  await screen.findByRole('button', { name: 'New story' });
  expect(requests.map(({ body }) => body)).toEqual([
    { email: 'parent@example.com', code: expectedCode },
  ]);
});

test('shows why a code was refused', async () => {
  mockEndpoint('post', '/auth/verify', () =>
    buildErrorResponse(422, 'That code has expired.', 'code'),
  );

  await submitCode('123456');

  await waitFor(() =>
    expect(screen.getByRole('alert')).toHaveTextContent('That code has expired.'),
  );
});
