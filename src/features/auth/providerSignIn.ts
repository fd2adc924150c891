import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';

import { REQUEST_TIMEOUT_MS } from '@/core/api/client';
import { DisplayableError } from '@/core/api/errors';
import { createNonce, type Provider, verifyProviderToken } from '@/core/api/generated';

import { startSession } from './sessionActions';

const REDIRECT_PATH = 'provider-callback';
// RFC 8252 gives a private-use redirect URI a single slash, and Google requires it.
const NATIVE_REDIRECT_URI = `app.lullaleaf:/${REDIRECT_PATH}`;

/** Applies the API's timeout to `request`, because expo-auth-session has none. */
function awaitProvider<Result>(provider: Provider, request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    function rejectAsUnreachable(): void {
      reject(new DisplayableError(`We couldn’t reach ${provider.name}. Please try again.`));
    }
    const timeout = setTimeout(rejectAsUnreachable, REQUEST_TIMEOUT_MS);
    request.then(resolve, rejectAsUnreachable).finally(() => clearTimeout(timeout));
  });
}

/** Runs the authorization code flow with PKCE. It resolves without a session when cancelled. */
export async function signInWithProvider(provider: Provider): Promise<void> {
  const [{ nonce }, discovery] = await Promise.all([
    createNonce(),
    awaitProvider(provider, fetchDiscoveryAsync(provider.issuer)),
  ]);
  const client = {
    clientId: provider.clientId,
    redirectUri: makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: REDIRECT_PATH }),
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new DisplayableError(`${provider.name} couldn’t sign you in. Please try again.`);
  }
  if (result.type !== 'success') return;

  const exchange = exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  const { idToken = '' } = await awaitProvider(provider, exchange);
  await startSession(await verifyProviderToken({ providerId: provider.id, idToken }));
}
