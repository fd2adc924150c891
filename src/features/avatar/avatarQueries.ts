import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';

import { type AvatarPreview, type AvatarPreviewInput, previewAvatar } from '@/core/api/generated';
import { queryClient } from '@/core/query/queryClient';

/** Shorter than the lifetime of the signed URLs in a preview. */
const PREVIEW_STALE_TIME_MS = 5 * 60 * 1000;

/** A preview with the input that it answers. */
export interface ResolvedPreview extends AvatarPreview {
  input: AvatarPreviewInput;
}

export interface PreviewState {
  /** The newest successful answer. It stays while a later input is loading or has failed. */
  preview: ResolvedPreview | undefined;
  error: Error | null;
  retryPreview: () => void;
}

function getPreviewOptions(input: AvatarPreviewInput): UseQueryOptions<ResolvedPreview> {
  return {
    queryKey: ['avatarPreview', input],
    queryFn: async () => ({ ...(await previewAvatar(input)), input }),
    staleTime: PREVIEW_STALE_TIME_MS,
  };
}

export function fetchAvatarPreview(input: AvatarPreviewInput): Promise<ResolvedPreview> {
  return queryClient.fetchQuery(getPreviewOptions(input));
}

export function useAvatarPreview(input: AvatarPreviewInput): PreviewState {
  const { data, error, refetch } = useQuery(getPreviewOptions(input));
  const [preview, setPreview] = useState(data);
  if (data && data !== preview) setPreview(data);
  return { preview, error, retryPreview: () => void refetch() };
}
