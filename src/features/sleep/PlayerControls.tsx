import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SleepSound } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { openPlans } from '@/features/plans/openPlans';
import { Button, layoutStyles, SegmentedControl, Text } from '@/ui';

import { PlayButton } from './PlayButton';
import { setTimer } from './sleepPlayer';
import { usePlaybackCaption, useSleepPreferences } from './sleepStore';
import { TIMER_CHOICES } from './sleepTimer';

const DEFAULT_TITLE = 'Drift off gently';
const TIMER_OPTIONS = TIMER_CHOICES.map((id) => ({ id, label: id === null ? 'Off' : `${id} min` }));

interface HeadlineProps {
  title: string;
  caption: string;
  children?: ReactNode;
}

function Headline({ title, caption, children }: HeadlineProps): ReactNode {
  return (
    <View style={styles.headline}>
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="display" color="nightText" style={styles.title}>
          {title}
        </Text>
        <Text aria-live="polite" color="nightTextMuted">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** `sound` is undefined until the list of sounds has loaded. */
export function PlayerControls({ sound }: { sound: SleepSound | undefined }): ReactNode {
  const caption = usePlaybackCaption();
  const timerMinutes = useSleepPreferences((state) => state.timerMinutes);
  return (
    <>
      <Headline title={sound?.title ?? DEFAULT_TITLE} caption={caption}>
        {sound && <PlayButton sound={sound} size={68} />}
      </Headline>
      <SegmentedControl
        aria-label="Sleep timer"
        tone="night"
        options={TIMER_OPTIONS}
        value={timerMinutes}
        onChange={setTimer}
      />
    </>
  );
}

export function LockedControls(): ReactNode {
  return (
    <>
      <Headline title={DEFAULT_TITLE} caption="Six sounds and a timer, with any plan." />
      <Button label="See plans" variant="nightPrimary" onPress={() => openPlans('sleep')} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { marginBottom: -6 },
});
