import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { type FamiliarItem, previewFamiliarItem } from '@/core/api/generated';
import { normalizeText } from '@/core/forms/text';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { SaveButton } from '@/features/profiles/SaveButton';
import { SpellingFields } from '@/features/profiles/SpellingFields';
import { Banner, FormTextField, SheetPanel } from '@/ui';

import { ItemFormModal } from './ItemFormModal';
import { MAX_LABEL_LENGTH } from './itemRules';
import { RemoveItemButton } from './RemoveItemButton';
import { TEXTS_BY_TERM_KIND, type TermKind } from './termTexts';
import { type ItemEditorProps, useItemForm } from './useItemForm';

function DrawingBanner({ kind, label }: { kind: TermKind; label: string }): ReactNode {
  const { data: preview } = useQuery({
    queryKey: ['itemPreview', kind, label],
    queryFn: () => previewFamiliarItem({ kind, label }),
    placeholderData: keepPreviousData,
  });
  if (!preview) return null;
  return preview.drawnAs === undefined ? (
    <Banner
      tone="warning"
      icon="chatbubble-outline"
      message="We can’t draw this one, but the story will still say it."
    />
  ) : (
    <Banner
      tone="success"
      icon="brush"
      message={`We’ll draw: ${preview.drawnAs}${TEXTS_BY_TERM_KIND[kind].drawingCondition}`}
    />
  );
}

interface TermSheetProps extends ItemEditorProps {
  kind: TermKind;
  onSave: (item: FamiliarItem) => Promise<void>;
}

/** The form for a familiar word or place. */
export function TermSheet({ kind, onSave, ...editor }: TermSheetProps): ReactNode {
  const form = useItemForm({
    ...editor,
    kind,
    saveDraft: ({ label, labelByLanguage }, id) => onSave({ id, kind, label, labelByLanguage }),
  });
  const { control } = form;
  const label = useDebouncedValue(normalizeText(useWatch({ control, name: 'label' })));
  const texts = TEXTS_BY_TERM_KIND[kind];
  const title = form.isNew ? `Add a ${kind}` : `Edit ${kind}`;
  return (
    <ItemFormModal title={title} form={form} editor={editor} onBack={form.requestClose}>
      <SheetPanel
        title={title}
        onClose={form.requestClose}
        footer={
          <SaveButton isLoading={form.isSaving} error={form.saveError} onPress={form.submitForm} />
        }
      >
        <FormTextField
          control={control}
          name="label"
          label={texts.fieldLabel}
          placeholder={texts.placeholder}
          characterLimit={MAX_LABEL_LENGTH}
          autoCapitalize="none"
          autoFocus={form.isNew}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        {label !== '' && <DrawingBanner kind={kind} label={label} />}
        <SpellingFields
          control={control}
          hindiName="labelByLanguage.hi"
          malayalamName="labelByLanguage.ml"
          characterLimit={MAX_LABEL_LENGTH}
        />
        {!form.isNew && <RemoveItemButton onPress={form.requestRemoval} />}
      </SheetPanel>
    </ItemFormModal>
  );
}
