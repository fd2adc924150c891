import { getServices } from '@/core/services/registry';

/** Returns the absolute address of a media URL from the API. */
export function resolveMediaUrl(url: string): string {
  return getServices().apiUrl + url;
}

/** Returns the part of a media URL that identifies its content: the URL without its signature. */
export function getMediaKey(url: string): string {
  return url.replace(/\?.*/, '');
}

/** Downloads a media URL to `path` in the media cache, unless that file exists. */
export async function downloadMedia(url: string, path: string): Promise<void> {
  const { mediaCache } = getServices();
  if (!(await mediaCache.hasFile(path))) await mediaCache.downloadFile(resolveMediaUrl(url), path);
}
