import { render, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { startSession } from '@/features/auth/sessionActions';

import { buildToken } from './builders';
import { type ApiState, apiState } from './mockApi';

interface RenderOptions extends Partial<ApiState> {
  route?: string;
  /** The stored session. Null starts signed out. */
  token?: string | null;
}

/** Renders the real routes against the mock API, on real timers. */
export async function renderApp({
  route = '/',
  token = buildToken(),
  ...state
}: RenderOptions = {}) {
  Object.assign(apiState, state);
  if (token !== null) await startSession({ token });
  render(<ExpoRoot context={getMockContext('./app')} location={route} />);
  return { user: userEvent.setup() };
}
