import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DisplayableError } from '@/core/api/errors';
import { exportStoryPdf, type Story } from '@/core/api/generated';
import { downloadMedia } from '@/core/api/media';
import { getServices } from '@/core/services/registry';
import { getStoryDirectory } from '@/features/stories/storyFiles';
import { getStoryTitle } from '@/features/stories/storyRecord';

import { formatPdfFileName } from './pdfFileName';

type PdfAction = 'share' | 'print';

function getPdfPath(story: Story): string {
  return `${getStoryDirectory(story.id)}/${formatPdfFileName(getStoryTitle(story))}`;
}

async function downloadPdf(story: Story): Promise<null> {
  const path = getPdfPath(story);
  if (!(await getServices().mediaCache.hasFile(path))) {
    const { url } = await exportStoryPdf(story.id);
    await downloadMedia(url, path);
  }
  return null;
}

async function runPdfAction(story: Story, action: PdfAction): Promise<void> {
  const { mediaCache, pdfSharer } = getServices();
  const fileUri = mediaCache.getFileUri(getPdfPath(story));
  try {
    await (action === 'share'
      ? pdfSharer.sharePdf(fileUri, getStoryTitle(story))
      : pdfSharer.printPdf(fileUri));
  } catch (cause) {
    throw new DisplayableError(`This phone couldn’t ${action} the PDF. Please try again.`, {
      cause,
    });
  }
}

/** Succeeds once the story's PDF is on the device. */
export function usePdfDownloadQuery(story: Story): UseQueryResult<null> {
  return useQuery({
    queryKey: ['pdfDownload', story.id],
    queryFn: () => downloadPdf(story),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Opens the system's share sheet or print dialog on the downloaded PDF. */
export function usePdfActionMutation(story: Story): UseMutationResult<void, Error, PdfAction> {
  return useMutation({ mutationFn: (action) => runPdfAction(story, action) });
}
