import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Language, TalkActivity, TalkStep } from '@/core/api/generated';
import { colors, LINE_HEIGHT_RATIO, radii, spacing } from '@/design-system';
import { Banner, layoutStyles, Text } from '@/ui';

import { SKILL_LABELS } from './skills';
import { useIsCompactScreen } from './StepLayout';

const MAX_SHORT_LINE_LENGTH = 50;
const MIN_LINE_ROW_COUNT = 2;

interface StepPromptProps {
  /** Undefined until the list has loaded, when a link opened the activity. */
  activity: TalkActivity | undefined;
  step: TalkStep;
  stepIndex: number;
  stepCount: number;
  language: Language;
}

function formatCaption({ skill, title }: TalkActivity, isCompact: boolean): string {
  return isCompact ? title : `${SKILL_LABELS[skill]} · ${title}`;
}

function quoteLine(line: string, language: Language): string {
  return language === 'fr' ? `«\u00A0${line}\u00A0»` : `“${line}”`;
}

/** What the parent says, and the tip. */
export function StepPrompt({
  activity,
  step,
  stepIndex,
  stepCount,
  language,
}: StepPromptProps): ReactNode {
  const isCompact = useIsCompactScreen();
  const fontSizes = isCompact ? { short: 20, long: 17 } : { short: 24, long: 20 };
  const minHeight = MIN_LINE_ROW_COUNT * Math.ceil(fontSizes.short * LINE_HEIGHT_RATIO);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={styles.content}
    >
      <View style={styles.captionRow}>
        <Text
          role="heading"
          variant="labelBold"
          fontSize={15}
          color="success"
          style={layoutStyles.fill}
        >
          {activity ? formatCaption(activity, isCompact) : 'Talk Together'}
        </Text>
        <View
          accessible
          role="img"
          aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
          style={styles.dots}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
          ))}
        </View>
      </View>
      <View style={[styles.line, { minHeight }]}>
        <Text
          accessibilityLanguage={language}
          variant="narration"
          fontSize={step.line.length > MAX_SHORT_LINE_LENGTH ? fontSizes.long : fontSizes.short}
        >
          {quoteLine(step.line, language)}
        </Text>
      </View>
      <Banner tone="success" icon="leaf" message={step.tip} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  currentDot: { width: 14, backgroundColor: colors.success },
  line: { justifyContent: 'center' },
});
