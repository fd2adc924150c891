import { act, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { HttpResponse } from 'msw';

import { phonePdfSharer } from '@/core/services/phone/pdfSharer';
import { getServices } from '@/core/services/registry';
import { buildAccount, buildStory } from '@/testing/builders';
import { pressButton } from '@/testing/interactions';
import { apiState, buildErrorResponse, disconnectApi, mockEndpoint } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const STORY = buildStory({ id: 'story-1', title: '100%s and the Egg' });
const PDF_PATH = '/stories/story-1/pdf';
const FILE_URI = expect.stringMatching(/\/stories\/story-1\/100%25s%20and%20the%20Egg\.pdf$/);

function buildExportResponse() {
  return HttpResponse.json({ url: '/media/book.pdf?signature=1' });
}

async function openPdfSheet() {
  const account = buildAccount({ tier: 't60' });
  await renderApp({ route: '/stories/story-1', stories: [STORY], account });
  await pressButton('PDF');
}

function waitForShareCount(expectedCount: number) {
  return waitFor(() => {
    expect(shareAsync).toHaveBeenCalledTimes(expectedCount);
    expect(screen.getByRole('button', { name: 'Share or save' })).toBeEnabled();
  });
}

beforeEach(() => {
  getServices().pdfSharer = phonePdfSharer;
  mockEndpoint('post', PDF_PATH, buildExportResponse);
});

test('one tap on PDF opens the share sheet on a file named after the title', async () => {
  await openPdfSheet();

  await waitForShareCount(1);
  expect(shareAsync).toHaveBeenCalledWith(
    FILE_URI,
    expect.objectContaining({ mimeType: 'application/pdf', dialogTitle: STORY.title }),
  );
});

test('Print sends the same file to the print dialog', async () => {
  await openPdfSheet();

  await pressButton('Print');

  expect(printAsync).toHaveBeenCalledWith({ uri: FILE_URI });
});

test('a cancelled print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(phonePdfSharer.printPdf('file:///book.pdf')).resolves.toBeUndefined();
});

test('says so when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await openPdfSheet();

  await pressButton('Print');

  expect(await screen.findByText(/couldn’t print the PDF/)).toBeOnTheScreen();
});

test('a PDF on the device is shared again offline', async () => {
  await openPdfSheet();
  await waitForShareCount(1);
  await pressButton('Close');
  disconnectApi();

  act(() => router.navigate(PDF_PATH));

  await waitForShareCount(2);
  expect(shareAsync).toHaveBeenLastCalledWith(FILE_URI, expect.anything());
});

test('Try again shares a PDF whose export failed', async () => {
  mockEndpoint('post', PDF_PATH, () => buildErrorResponse(500));
  await openPdfSheet();
  await screen.findByRole('alert');
  mockEndpoint('post', PDF_PATH, buildExportResponse);

  await pressButton('Try again');

  await waitForShareCount(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a 403 opens Plans with the 60-story plan selected', async () => {
  mockEndpoint('post', PDF_PATH, () => {
    apiState.account = buildAccount();
    return buildErrorResponse(403);
  });

  await openPdfSheet();

  expect(await screen.findByRole('button', { name: 'Choose 60 stories' })).toBeOnTheScreen();
});
