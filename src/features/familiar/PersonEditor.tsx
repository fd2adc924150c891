import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Avatar } from '@/core/api/generated';
import { normalizeText } from '@/core/forms/text';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { AvatarComposer } from '@/features/avatar/AvatarComposer';
import { fetchAvatarPreview, useAvatarPreview } from '@/features/avatar/avatarQueries';
import { PortraitScreen } from '@/features/avatar/PortraitScreen';
import { SaveButton } from '@/features/profiles/SaveButton';
import { ListCard, ListRow } from '@/ui';

import { ItemFormModal } from './ItemFormModal';
import type { ItemDraft } from './itemRules';
import type { Person } from './people';
import { PersonFields } from './PersonFields';
import { RemoveItemButton } from './RemoveItemButton';
import { type ItemEditorProps, useItemForm } from './useItemForm';

interface PersonEditorProps extends ItemEditorProps {
  childAvatar: Avatar | undefined;
  onSave: (person: Person) => Promise<void>;
}

/** A full-screen form. The look follows the name and relation until the parent changes it. */
export function PersonEditor({ childAvatar, onSave, ...editor }: PersonEditorProps): ReactNode {
  async function saveDraft(draft: ItemDraft, id: string): Promise<void> {
    const { avatar, portraitUrl } = await fetchAvatarPreview({
      avatar: draft.avatar ?? undefined,
      person: { label: draft.label, relation: draft.relation, childAvatar },
    });
    await onSave({ ...draft, id, kind: 'person', avatar, portraitUrl });
  }

  const [isLookOpen, setIsLookOpen] = useState(false);
  const form = useItemForm({
    ...editor,
    kind: 'person',
    saveDraft,
    onFieldError: () => setIsLookOpen(false),
  });
  const { control } = form;
  const label = useDebouncedValue(normalizeText(useWatch({ control, name: 'label' })));
  const relation = useDebouncedValue(normalizeText(useWatch({ control, name: 'relation' })));
  const { field: avatar } = useController({ control, name: 'avatar' });
  const previewState = useAvatarPreview({
    avatar: avatar.value ?? undefined,
    person: { label, relation, childAvatar },
  });

  const dismissView = isLookOpen ? () => setIsLookOpen(false) : form.requestClose;
  const detailsTitle = form.isNew ? 'Add someone' : 'Edit person';

  return (
    <ItemFormModal title={detailsTitle} form={form} editor={editor} onBack={dismissView}>
      <PortraitScreen
        key={isLookOpen ? 'look' : 'details'}
        title={isLookOpen ? 'Their look' : detailsTitle}
        dismissKind={isLookOpen ? 'back' : 'close'}
        onDismiss={dismissView}
        portraitUrl={previewState.preview?.portraitUrl ?? editor.item.portraitUrl}
        portraitSize="large"
        footer={
          <SaveButton isLoading={form.isSaving} error={form.saveError} onPress={form.submitForm} />
        }
      >
        {isLookOpen ? (
          <AvatarComposer
            {...previewState}
            hasFigureKinds
            value={avatar.value}
            onChange={avatar.onChange}
          />
        ) : (
          <>
            <PersonFields control={control} />
            <ListCard>
              <ListRow
                label="Change their look"
                icon="color-palette"
                onPress={() => setIsLookOpen(true)}
              />
            </ListCard>
            {!form.isNew && <RemoveItemButton onPress={form.requestRemoval} />}
          </>
        )}
      </PortraitScreen>
    </ItemFormModal>
  );
}
