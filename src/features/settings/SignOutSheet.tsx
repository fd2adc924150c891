import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useAccountQuery } from '@/features/account/accountQueries';
import { signOut } from '@/features/auth/sessionActions';
import { ConfirmSheet } from '@/ui';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const email = useAccountQuery().data?.email ?? 'the same email';
  const request = useMutation({ mutationFn: signOut });
  return (
    <ConfirmSheet
      title="Sign out?"
      message={`Your family’s details and stories leave this device. Everything you’ve saved comes back when you sign in with ${email}.`}
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      isLoading={request.isPending}
      error={request.error}
      onConfirm={() => request.mutate()}
      onClose={onClose}
    />
  );
}
