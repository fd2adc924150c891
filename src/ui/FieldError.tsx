import type { ReactNode } from 'react';

import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="captionBold" color="danger">
      {message}
    </Text>
  );
}
