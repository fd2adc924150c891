import { type ReactNode, useEffect } from 'react';

import { getApiError, getErrorMessage } from '@/core/api/errors';
import { goBack } from '@/core/navigation';
import { useAccountQuery } from '@/features/account/accountQueries';
import { isPlanLimitError, openPlans } from '@/features/plans/openPlans';
import { Button, MessageScreen, TitleRow } from '@/ui';

interface FailureProps {
  error: Error;
  onRetry: () => void;
}

export function ListFailure({ error, onRetry }: FailureProps): ReactNode {
  return (
    <MessageScreen
      header={<TitleRow title="Talk Together" />}
      sky="meadow"
      picture="elephant"
      title="The activities didn’t load"
      message={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageScreen>
  );
}

/** Opens Plans for a start that the server refused, and offers Start after a purchase. */
function PlanLimit({ error, onRetry }: FailureProps): ReactNode {
  const isUnlimited = useAccountQuery().data?.talkStartsRemaining === null;
  useEffect(() => openPlans('talk'), []);
  return (
    <MessageScreen
      sky="meadow"
      picture="elephant"
      title="Keep talking together"
      message={isUnlimited ? 'Your plan has unlimited talk activities.' : getErrorMessage(error)}
    >
      {isUnlimited ? (
        <Button label="Start" onPress={onRetry} />
      ) : (
        <Button label="See plans" onPress={() => openPlans('talk')} />
      )}
    </MessageScreen>
  );
}

export function StartFailure({
  error,
  onRetry,
  onClearStory,
}: FailureProps & { onClearStory: () => void }): ReactNode {
  if (isPlanLimitError(error)) return <PlanLimit error={error} onRetry={onRetry} />;

  function renderAction(): ReactNode {
    switch (getApiError(error)?.code) {
      case 'story_not_found':
        return <Button label="Start without the story" onPress={onClearStory} />;
      case 'activity_not_found':
      case 'profile_not_found':
        return <Button label="Go back" onPress={goBack} />;
      default:
        return <Button label="Try again" onPress={onRetry} />;
    }
  }

  return (
    <MessageScreen
      sky="meadow"
      picture="blocks"
      title="We couldn’t start"
      message={getErrorMessage(error)}
    >
      {renderAction()}
    </MessageScreen>
  );
}
