import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Language, Profile, TalkActivity, TalkStep } from '@/core/api/generated';
import { radii, sizes } from '@/design-system';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { IconButton, Skeleton } from '@/ui';

import { ChangeStorySheet } from './ChangeStorySheet';
import { StartFailure } from './Failures';
import { StepButtons } from './StepButtons';
import { StepLayout, useIsCompactScreen } from './StepLayout';
import { StepPicture } from './StepPicture';
import { StepPrompt } from './StepPrompt';
import { useStoryChoice } from './storyChoice';
import { useTalkActivitiesQuery } from './talkQueries';
import { useTalkSession } from './useTalkSession';

interface StepPlayerProps {
  activity: TalkActivity | undefined;
  steps: TalkStep[];
  language: Language;
  /** Shown on the steps that can use a story. */
  storyButton: ReactNode;
}

function StepPlayer({ activity, steps, language, storyButton }: StepPlayerProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex]!;

  function showStep(nextIndex: number): void {
    setStepIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(steps[nextIndex]!.line);
  }

  return (
    <StepLayout
      headerAction={step.canUseStory && storyButton}
      // The next step's picture is mounted hidden, so that it has loaded before Next is pressed.
      renderPictures={(area) =>
        steps
          .slice(0, stepIndex + 2)
          .map((mountedStep) => (
            <StepPicture
              key={mountedStep.pictureUrl}
              step={mountedStep}
              area={area}
              isVisible={mountedStep === step}
            />
          ))
      }
    >
      {/* No status bar style is legible on both day and night pictures. */}
      <StatusBar hidden />
      <StepPrompt
        key={stepIndex}
        activity={activity}
        step={step}
        stepIndex={stepIndex}
        stepCount={steps.length}
        language={language}
      />
      <StepButtons stepIndex={stepIndex} stepCount={steps.length} onStepChange={showStep} />
    </StepLayout>
  );
}

function StepSkeleton(): ReactNode {
  return (
    <StepLayout>
      <Skeleton width="55%" height={20} />
      <Skeleton width="85%" height={70} />
      <Skeleton height={68} />
      <Skeleton height={sizes.button} borderRadius={radii.button} />
    </StepLayout>
  );
}

function StartedActivity({
  activityId,
  profile,
}: {
  activityId: string;
  profile: Profile;
}): ReactNode {
  const { query, storyId, changeStory, clearStory } = useTalkSession(activityId, profile.id);
  const activity = useTalkActivitiesQuery(profile.id).data?.find(({ id }) => id === activityId);
  const { records } = useStoryChoice(profile.id);
  const isCompact = useIsCompactScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (query.isPending) return <StepSkeleton />;
  if (query.isLoadingError) {
    return <StartFailure error={query.error} onRetry={query.refetch} onClearStory={clearStory} />;
  }
  return (
    <>
      <StepPlayer
        activity={activity}
        steps={query.data.steps}
        language={profile.language}
        storyButton={
          records.length > 0 && (
            <IconButton
              aria-label="Change story"
              caption={isCompact ? 'Story' : 'Change story'}
              icon="book-outline"
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <ChangeStorySheet
          records={records}
          storyId={storyId}
          onChange={changeStory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function TalkActivityScreen(): ReactNode {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  const profile = useActiveProfile();
  return profile && <StartedActivity key={activityId} activityId={activityId} profile={profile} />;
}
