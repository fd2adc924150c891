import { AxiosError } from 'axios';

import { getErrorMessage } from './errors';

test.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), 'took too long'],
  [
    'a network failure',
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
    'can’t reach Lullaleaf',
  ],
  ['a programming error', new TypeError('undefined is not a function'), 'Something went wrong'],
])('describes %s in the words of a parent', (_, error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});
