import { useMutation } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';

import { getErrorStatus } from '@/core/api/errors';
import { deleteAccount } from '@/core/api/generated';
import { useAccountQuery } from '@/features/account/accountQueries';
import { endLocalSession } from '@/features/auth/sessionActions';
import { ConfirmSheet } from '@/ui';

const LOSS_MESSAGE =
  'Your account, every child’s profile and all their stories will be erased from our server and this device. This can’t be undone.';
const SUBSCRIPTION_MESSAGE =
  'This doesn’t cancel your subscription. Cancel it in your app store first: a plan can’t move to a new account.';

async function eraseAccount(): Promise<void> {
  await deleteAccount().catch((error: unknown) => {
    // The retry of a deletion whose response was lost gets a 401.
    if (getErrorStatus(error) !== HttpStatusCode.Unauthorized) throw error;
  });
  await endLocalSession();
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const tier = useAccountQuery().data?.tier ?? 'none';
  const deletion = useMutation({ mutationFn: eraseAccount });
  return (
    <ConfirmSheet
      title="Delete account?"
      message={tier === 'none' ? LOSS_MESSAGE : `${LOSS_MESSAGE}\n\n${SUBSCRIPTION_MESSAGE}`}
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
