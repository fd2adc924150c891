import { hashKey } from '@tanstack/react-query';

import type { Avatar } from '@/core/api/generated';

function isGlasses(accessoryId: string): boolean {
  return accessoryId.endsWith('-glasses');
}

/** Adds or removes `accessoryId`. A pair of glasses replaces any other pair. */
export function toggleAccessory(accessoryIds: string[], accessoryId: string): string[] {
  if (accessoryIds.includes(accessoryId)) return accessoryIds.filter((id) => id !== accessoryId);
  return [...accessoryIds.filter((id) => !(isGlasses(id) && isGlasses(accessoryId))), accessoryId];
}

function hashAvatar(avatar: Avatar): string {
  return hashKey([{ ...avatar, accessories: [...avatar.accessories].sort() }]);
}

export function areAvatarsEqual(first: Avatar, second: Avatar): boolean {
  return hashAvatar(first) === hashAvatar(second);
}
