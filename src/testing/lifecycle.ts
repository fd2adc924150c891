import { cleanup, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState, View } from 'react-native';

import { useConnectivityStore } from '@/core/network/connectivityStore';
import { queryClient } from '@/core/query/queryClient';
import { registerServices } from '@/core/services/registry';
import { endLocalSession } from '@/features/auth/sessionActions';

import { mockApi, resetApiState } from './mockApi';
import { createTestServices } from './testServices';

configure({ asyncUtilTimeout: 15_000 });

// React Native's View mock lacks this method of a native node.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 0, height: 0 }) });

// Garbage collection timers would keep the Jest process alive.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeAll(() => mockApi.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  // Responses and polls update the stores at any time, so tests await the result instead of act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  AppState.currentState = 'active';
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  registerServices(createTestServices());
  resetApiState();
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
});

afterEach(async () => {
  jest.useRealTimers();
  cleanup();
  await endLocalSession();
  mockApi.resetHandlers();
  jest.clearAllMocks();
});

afterAll(() => mockApi.close());
