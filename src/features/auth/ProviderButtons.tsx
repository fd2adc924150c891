import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listProviders } from '@/core/api/generated';
import { Button, ErrorBanner, type IconName } from '@/ui';

import { signInWithProvider } from './providerSignIn';

const PROVIDER_ICONS: Record<string, IconName> = {
  google: 'logo-google',
  microsoft: 'logo-microsoft',
};

export function ProviderButtons(): ReactNode {
  const { data: providers = [] } = useQuery({ queryKey: ['providers'], queryFn: listProviders });
  const signIn = useMutation({ mutationFn: signInWithProvider });
  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider.id}
          label={`Continue with ${provider.name}`}
          variant="secondary"
          icon={PROVIDER_ICONS[provider.id] ?? 'key-outline'}
          isLoading={signIn.isPending && signIn.variables.id === provider.id}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <ErrorBanner error={signIn.error} />
    </>
  );
}
