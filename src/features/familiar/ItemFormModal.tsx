import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { DiscardSheet } from '@/features/profiles/DiscardSheet';
import { ConfirmSheet, layoutStyles } from '@/ui';

import type { ItemEditorProps, ItemForm } from './useItemForm';

interface ConfirmationProps {
  form: ItemForm;
  editor: ItemEditorProps;
}

function Confirmation({ form, editor: { item, onRemove, onClose } }: ConfirmationProps): ReactNode {
  const removal = useMutation({ mutationFn: onRemove });
  if (form.confirmation === 'discard') {
    return <DiscardSheet isInline onDiscard={onClose} onClose={form.cancelConfirmation} />;
  }
  return (
    <ConfirmSheet
      isInline
      title="Remove this one?"
      message={`“${item.label}” won’t be in new stories. Finished books stay as they are.`}
      confirmLabel="Remove"
      cancelLabel="Keep it"
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(form.itemId, { onSuccess: () => onClose() })}
      onClose={form.cancelConfirmation}
    />
  );
}

interface ItemFormModalProps extends ConfirmationProps {
  title: string;
  /** Handles Android's back button while no confirmation is open. */
  onBack: () => void;
  children: ReactNode;
}

/** Presents an item's form, with its confirm steps as overlays in the same modal. */
export function ItemFormModal({
  title,
  form,
  editor,
  onBack,
  children,
}: ItemFormModalProps): ReactNode {
  const isConfirming = form.confirmation !== undefined;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={isConfirming ? form.cancelConfirmation : onBack}
    >
      <View aria-hidden={isConfirming} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {isConfirming && (
        <View style={StyleSheet.absoluteFill}>
          <Confirmation form={form} editor={editor} />
        </View>
      )}
    </Modal>
  );
}
