import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps, useEmptyStatePictureHeight } from './EmptyState';
import { Screen, type ScreenProps } from './Screen';
import { TitleRow } from './TitleRow';

type MessageScreenProps = EmptyStateProps & Partial<Pick<ScreenProps, 'header' | 'sky'>>;

/** A whole screen that holds one EmptyState, with its picture standing on the landscape. */
export function MessageScreen({
  header = <TitleRow dismissKind="close" />,
  sky = 'dusk',
  ...emptyStateProps
}: MessageScreenProps): ReactNode {
  const landscapeHeight = useEmptyStatePictureHeight();
  return (
    <Screen header={header} sky={sky} landscapeHeight={landscapeHeight}>
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
