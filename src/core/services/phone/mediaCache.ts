import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '../StorageFullError';
import type { MediaCache } from '../types';

const ROOT_DIRECTORY_NAME = 'library';
const MIN_FREE_BYTES = 20 * 1024 * 1024;

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

/** Writes a temporary file and moves it to `path`, so that `path` never holds a partial file. */
async function writeAtomically(path: string, writeFile: (file: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.part`);
  try {
    await writeFile(temporaryFile);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.moveSync(file, { overwrite: true });
  } catch (error) {
    const isDiskFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
    if (temporaryFile.exists) temporaryFile.delete();
    throw isDiskFull ? new StorageFullError() : error;
  }
}

export const phoneMediaCache: MediaCache = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  hasFile: async (path) => getFile(path).exists,
  downloadFile: (url, path) => writeAtomically(path, (file) => File.downloadFileAsync(url, file)),
  getFileUri: (path) => getFile(path).uri,
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
    if (directory.exists) directory.delete();
  },
};
