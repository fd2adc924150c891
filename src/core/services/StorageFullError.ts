import { DisplayableError } from '@/core/api/errors';

export class StorageFullError extends DisplayableError {
  constructor() {
    super('This phone is out of space. Free up a little, then try again.');
  }
}
