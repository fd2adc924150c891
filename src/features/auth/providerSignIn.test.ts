import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { HttpResponse } from 'msw';

import { useSessionStore } from '@/core/session/sessionStore';
import { mockEndpoint } from '@/testing/mockApi';

import { signInWithProvider } from './providerSignIn';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  fetchDiscoveryAsync: async () => ({}),
  makeRedirectUri: () => 'app.lullaleaf:/provider-callback',
}));

const provider = {
  id: 'demo',
  name: 'Demo ID',
  issuer: 'http://localhost/oidc',
  clientId: 'client',
};

function mockPrompt(result: Partial<AuthSessionResult>) {
  mockEndpoint('post', '/auth/nonce', () => HttpResponse.json({ nonce: 'server-nonce' }));
  jest
    .mocked(AuthRequest)
    .mockImplementation(() => ({ promptAsync: async () => result }) as unknown as AuthRequest);
}

test.each<[string, Partial<AuthSessionResult>]>([
  ['closing the browser', { type: 'cancel' }],
  ['declining at the provider', { type: 'error', params: { error: 'access_denied' } }],
])('%s is not an error', async (_, result) => {
  mockPrompt(result);

  await signInWithProvider(provider);

  expect(useSessionStore.getState().token).toBeNull();
});

test('a failure at the provider names the provider', async () => {
  mockPrompt({ type: 'error', params: { error: 'server_error' } });

  await expect(signInWithProvider(provider)).rejects.toThrow('Demo ID couldn’t sign you in');
});
