import type { ReactNode } from 'react';

import { goHome } from '@/core/navigation';
import { Button, MessageScreen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      picture="train"
      title="Wrong stop"
      message="That link doesn’t lead anywhere in Lullaleaf."
    >
      <Button label="Back to Home" onPress={goHome} />
    </MessageScreen>
  );
}
