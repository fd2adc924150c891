import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getApiError, getErrorMessage } from '@/core/api/errors';
import type { FamiliarItem, ItemKind } from '@/core/api/generated';
import { buildSpellings } from '@/features/profiles/spellings';

import { createItemSchema, type ItemDraft } from './itemRules';

const FIELD_NAMES = ['label', 'relation', 'labelByLanguage.hi', 'labelByLanguage.ml'] as const;
const EMPTY_MESSAGE_BY_KIND: Record<ItemKind, string> = {
  person: 'Enter the name that your child uses.',
  word: 'Enter a word.',
  place: 'Enter a place.',
};

/** The avatar preview reports a person's fields with the prefix `person.`. */
function findItemErrorField(error: unknown): (typeof FIELD_NAMES)[number] | undefined {
  const path = getApiError(error)?.field;
  return FIELD_NAMES.find((name) => path === name || path === `person.${name}`);
}

export interface ItemEditorProps {
  /** The edited item, or the initial values of a new one. */
  item: Partial<FamiliarItem>;
  existingItems: FamiliarItem[];
  onRemove: (itemId: string) => Promise<void>;
  onClose: () => void;
}

interface ItemFormOptions extends ItemEditorProps {
  kind: ItemKind;
  saveDraft: (draft: ItemDraft, itemId: string) => Promise<void>;
  onFieldError?: () => void;
}

type Confirmation = 'discard' | 'remove';

export interface ItemForm {
  itemId: string;
  isNew: boolean;
  control: Control<ItemDraft>;
  submitForm: () => void;
  isSaving: boolean;
  /** The last save's error, unless a field shows it. */
  saveError: Error | null;
  /** Closes the form, after a confirm step when it has unsaved changes. */
  requestClose: () => void;
  requestRemoval: () => void;
  /** The confirm step that is open, if any. */
  confirmation: Confirmation | undefined;
  cancelConfirmation: () => void;
}

export function useItemForm({
  kind,
  item,
  existingItems,
  saveDraft,
  onClose,
  onFieldError,
}: ItemFormOptions): ItemForm {
  // The labels when the form opened: an item stored by a timed-out save must not block the retry.
  const [schema] = useState(() => {
    const otherItems = existingItems.filter((other) => other.kind === kind && other.id !== item.id);
    return createItemSchema(
      EMPTY_MESSAGE_BY_KIND[kind],
      otherItems.map(({ label }) => label),
    );
  });
  const [itemId] = useState(() => item.id ?? randomUUID());
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const { control, formState, handleSubmit, setError } = useForm<ItemDraft>({
    resolver: joiResolver(schema),
    defaultValues: {
      label: item.label ?? '',
      labelByLanguage: buildSpellings(item.labelByLanguage),
      relation: item.relation ?? '',
      avatar: item.avatar ?? null,
    },
  });
  const { isDirty } = formState;
  const save = useMutation({
    mutationFn: (draft: ItemDraft) => saveDraft(draft, itemId),
    onError: (error) => {
      const name = findItemErrorField(error);
      if (!name) return;
      setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
      onFieldError?.();
    },
  });

  function openConfirmation(nextConfirmation: Confirmation): void {
    Keyboard.dismiss();
    setConfirmation(nextConfirmation);
  }

  return {
    itemId,
    isNew: item.id === undefined,
    control,
    submitForm: () =>
      void handleSubmit(
        (draft) => save.mutate(draft, { onSuccess: () => onClose() }),
        onFieldError,
      )(),
    isSaving: save.isPending,
    saveError: findItemErrorField(save.error) ? null : save.error,
    requestClose: () => (isDirty ? openConfirmation('discard') : onClose()),
    requestRemoval: () => openConfirmation('remove'),
    confirmation,
    cancelConfirmation: () => setConfirmation(undefined),
  };
}
