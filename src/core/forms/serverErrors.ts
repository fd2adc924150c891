import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getApiError } from '@/core/api/errors';

/** Returns the entry of `fieldNames` that the API's `error` is about, if any. */
export function findErrorField<Name extends string>(
  error: unknown,
  fieldNames: readonly Name[],
): Name | undefined {
  return fieldNames.find((name) => name === getApiError(error)?.field);
}

/** Shows the API's `error` under its field, when that field is one of `fieldNames`. */
export function showFieldError<Values extends FieldValues>(
  error: unknown,
  fieldNames: readonly FieldPath<Values>[],
  setError: UseFormSetError<Values>,
): void {
  const fieldName = findErrorField(error, fieldNames);
  if (fieldName) {
    setError(fieldName, { message: getApiError(error)?.message }, { shouldFocus: true });
  }
}
