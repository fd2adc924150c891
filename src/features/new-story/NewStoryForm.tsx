import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { formatStoryCost } from '@/features/account/allowance';
import { useCatalog } from '@/features/catalog/catalogQueries';
import {
  Button,
  Chip,
  ErrorBanner,
  FormTextField,
  OfflineBanner,
  Screen,
  ScrollRow,
  SectionHeader,
  SegmentedControl,
  Text,
  TextButton,
  TitleRow,
} from '@/ui';

import { DrawingPreview } from './DrawingPreview';
import { ItemPicker } from './ItemPicker';
import { LessonNotice } from './LessonNotice';
import { MoralPicker } from './MoralPicker';
import { CUSTOM_THEME_LIMIT, SETTING_NOTE_LIMIT, type StoryDraft } from './storyDraft';
import { ThemePicker } from './ThemePicker';
import { useNewStoryForm } from './useNewStoryForm';

interface NewStoryFormProps {
  profile: Profile;
  initialDraft: StoryDraft;
  /** True when the draft's moral is the parent's choice and not a suggestion. */
  isMoralPreset: boolean;
}

export function NewStoryForm({
  profile,
  initialDraft,
  isMoralPreset,
}: NewStoryFormProps): ReactNode {
  const form = useNewStoryForm(profile, initialDraft, isMoralPreset);
  const { control, draft, preview, updateDraft } = form;
  const { data: account } = useAccountQuery();
  const { languages } = useCatalog();
  const isOffline = useIsOffline();
  const [isNoteShown, setIsNoteShown] = useState(initialDraft.settingNote !== '');

  const footer = (
    <>
      {preview && form.isPreviewCurrent && (
        <LessonNotice
          preview={preview}
          childName={profile.displayName}
          moralId={draft.moralId}
          onSelectMoral={(moralId) => updateDraft({ moralId })}
        />
      )}
      <OfflineBanner detail="Your choices will wait here." />
      {!isOffline && <ErrorBanner error={form.submitError} />}
      <Button
        label="Create story"
        isLoading={form.isSubmitting}
        isDisabled={isOffline}
        onPress={form.submitForm}
      />
      {account && (
        <Text variant="caption" color="textMuted" isCentered style={styles.cost}>
          {formatStoryCost(account)}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      header={<TitleRow title={`A story for ${profile.displayName}`} />}
      landscapeHeight={spacing.lg}
      footer={footer}
      contentStyle={styles.content}
    >
      <View>
        <SectionHeader title="What’s it about?" />
        <ThemePicker value={draft.theme} onChange={(theme) => updateDraft({ theme })} />
      </View>
      {draft.theme === 'custom' && (
        <>
          <FormTextField
            control={control}
            name="customTheme"
            label="Your idea"
            placeholder="A trip to the moon"
            characterLimit={CUSTOM_THEME_LIMIT}
          />
          <DrawingPreview preview={preview} />
          <ScrollRow>
            {preview?.suggestedThemes.map((customTheme) => (
              <Chip
                key={customTheme}
                label={customTheme}
                icon="bulb-outline"
                onPress={() => updateDraft({ customTheme })}
              />
            ))}
          </ScrollRow>
        </>
      )}
      <ItemPicker
        items={profile.items}
        selectedIds={draft.itemIds}
        onChange={(itemIds) => updateDraft({ itemIds })}
        areWordsFirst={draft.theme === 'familiar_words'}
        errorMessage={form.fieldErrors.itemIds?.message}
      />
      <MoralPicker value={draft.moralId} onChange={(moralId) => updateDraft({ moralId })} />
      <View>
        <SectionHeader title="Language" />
        <SegmentedControl
          aria-label="Language"
          options={languages}
          value={draft.language}
          onChange={(language) => updateDraft({ language })}
        />
      </View>
      {isNoteShown ? (
        <FormTextField
          control={control}
          name="settingNote"
          label="A note about the setting"
          placeholder="By the pond, on a rainy evening"
          characterLimit={SETTING_NOTE_LIMIT}
          autoFocus={initialDraft.settingNote === ''}
          multiline
        />
      ) : (
        <TextButton
          label="Add a note about the setting"
          icon="add-circle-outline"
          onPress={() => setIsNoteShown(true)}
          style={styles.noteButton}
        />
      )}
      {draft.theme !== 'custom' && <DrawingPreview preview={preview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.gutter },
  noteButton: { alignSelf: 'flex-start' },
  cost: { marginVertical: -spacing.xs },
});
