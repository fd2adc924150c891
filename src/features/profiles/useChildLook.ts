import { type Control, useWatch } from 'react-hook-form';

import type { Avatar } from '@/core/api/generated';
import { normalizeText } from '@/core/forms/text';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { type PreviewState, useAvatarPreview } from '@/features/avatar/avatarQueries';

import type { ProfileDraft } from './profileDraft';

export interface ChildLook {
  /** The look that saving would store. Null stands for the server's default. */
  avatar: Avatar | null;
  /** The preview of `avatar`. */
  avatarState: PreviewState;
  /** The preview of the appearance note applied to the last pick. */
  appearanceState: PreviewState;
}

/**
 * Combines the pickers and the appearance note: the one that changed last wins. The note always
 * applies to the last pick, so a half-typed or deleted term leaves nothing behind.
 */
export function useChildLook(control: Control<ProfileDraft>): ChildLook {
  const [pickedAvatar, typedAppearance, isAppearanceApplied] = useWatch({
    control,
    name: ['avatar', 'appearance', 'isAppearanceApplied'],
  });
  const appearance = useDebouncedValue(normalizeText(typedAppearance));
  const appearanceState = useAvatarPreview({ avatar: pickedAvatar ?? undefined, appearance });
  const avatarState = useAvatarPreview({
    avatar: pickedAvatar ?? undefined,
    appearance: isAppearanceApplied ? appearance : '',
  });
  const avatar = isAppearanceApplied ? (avatarState.preview?.avatar ?? null) : pickedAvatar;
  return { avatar, avatarState, appearanceState };
}
