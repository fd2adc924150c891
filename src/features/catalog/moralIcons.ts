import type { MoralId } from '@/core/api/generated';
import type { IconName } from '@/ui';

export const MORAL_ICONS: Record<MoralId, IconName> = {
  kindness: 'heart-outline',
  confidence: 'star-outline',
  patience: 'hourglass-outline',
  teamwork: 'people-outline',
  feelings: 'happy-outline',
  sharing: 'gift-outline',
  honesty: 'chatbubble-outline',
  courage: 'shield-outline',
  gratitude: 'flower-outline',
  perseverance: 'flag-outline',
  apology: 'bandage-outline',
  nature: 'leaf-outline',
};
