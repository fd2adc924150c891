import type { ReactNode } from 'react';

import type { Profile, StoryDefaults } from '@/core/api/generated';
import { useCatalog } from '@/features/catalog/catalogQueries';
import { MORAL_ICONS } from '@/features/catalog/moralIcons';
import { useSaveDefaultsMutation } from '@/features/profiles/profileMutations';
import { ErrorBanner, type IconName, ListCard, ListRow, Sheet, Text } from '@/ui';

export const NO_MORAL_LABEL = 'Surprise us';

interface DefaultOption {
  label: string;
  icon?: IconName;
  /** The profile's defaults after this option is chosen. */
  defaults: StoryDefaults;
  isSelected: boolean;
}

interface DefaultSheetProps {
  profile: Profile;
  onClose: () => void;
}

function DefaultSheet({
  title,
  options,
  profile,
  onClose,
}: DefaultSheetProps & { title: string; options: DefaultOption[] }): ReactNode {
  const save = useSaveDefaultsMutation(profile);

  function saveDefaults(defaults: StoryDefaults): void {
    save.mutate(defaults, { onSuccess: () => onClose() });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        save.isError && (
          <ErrorBanner error={save.error} onRetry={() => saveDefaults(save.variables)} />
        )
      }
    >
      <Text variant="body" color="textSecondary">
        New stories start with this. You can still change it each time.
      </Text>
      <ListCard role="radiogroup" aria-label={title}>
        {options.map(({ defaults, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            {...rowProps}
            isDisabled={save.isPending}
            onPress={() => saveDefaults(defaults)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function DefaultLanguageSheet({ profile, onClose }: DefaultSheetProps): ReactNode {
  const options = useCatalog().languages.map(({ id, label }) => ({
    label,
    defaults: { ...profile.defaults, language: id },
    isSelected: id === (profile.defaults.language ?? profile.language),
  }));
  return (
    <DefaultSheet title="Story language" options={options} profile={profile} onClose={onClose} />
  );
}

export function DefaultMoralSheet({ profile, onClose }: DefaultSheetProps): ReactNode {
  const options = [undefined, ...useCatalog().morals].map((moral): DefaultOption => ({
    label: moral?.labelByLanguage.en ?? NO_MORAL_LABEL,
    icon: moral ? MORAL_ICONS[moral.id] : 'shuffle',
    defaults: { ...profile.defaults, moralId: moral?.id },
    isSelected: moral?.id === profile.defaults.moralId,
  }));
  return (
    <DefaultSheet title="Usual lesson" options={options} profile={profile} onClose={onClose} />
  );
}
