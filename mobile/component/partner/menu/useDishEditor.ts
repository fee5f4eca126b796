import type { OwnDish } from '@moto/contract/menu-editing';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { confirm } from '@/component/common';
import { useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import type { PickedFile } from '@/services/files';
import { goToDesk } from '@/services/navigation';
import { refreshMenu, saveDishFields, saveDishPhoto, useAddDish, useDeleteDish } from '../queries';
import { blankDish, dishForm, onlyEdited, typedDish, type DishFields, type DishForm } from './dishForm';

/** Undefined leaves the photo as it is, and null removes it. */
export type PhotoChoice = PickedFile | null | undefined;

interface DishEditor {
  form: DishForm;
  photo: PhotoChoice;
  setPhoto: (photo: PhotoChoice) => void;
  save: () => Promise<void>;
  remove: () => Promise<void>;
  saving: boolean;
  error: unknown;
}

export function useDishEditor(dish: OwnDish | undefined): DishEditor {
  const form = useSchemaForm(dishForm, dish ? typedDish(dish) : blankDish);
  const [photo, setPhoto] = useState<PhotoChoice>();
  // A new dish whose photo failed to upload exists already, so saving again changes it.
  const [saved, setSaved] = useState(() => dish && { id: dish.id, fields: dishForm.safeParse(typedDish(dish)).data });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photo !== undefined);
  const leave = (): void => {
    allowLeaving();
    goToDesk('PartnerMenu');
  };
  const add = useAddDish({ inlineError: true });
  const deletion = useDeleteDish({ onSuccess: leave });
  const saving = useMutation({
    mutationFn: async (body: DishFields) => {
      const { id } = await (saved
        ? saveDishFields(saved.id, onlyEdited(body, saved.fields))
        : add.mutateAsync({ body }));
      setSaved({ id, fields: body });
      if (photo !== undefined) await saveDishPhoto(id, photo);
      await refreshMenu();
    },
    onSuccess: leave,
  });

  async function remove(): Promise<void> {
    if (!dish) return;
    const question = { title: t('partner.dish.deleteTitle', { name: dish.name }), body: t('partner.dish.deleteBody') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))
      deletion.mutate({ params: { id: dish.id } });
  }

  return {
    form,
    photo,
    setPhoto,
    remove,
    save: form.handleSubmit((body) => saving.mutate(body)),
    saving: saving.isPending,
    error: saving.error,
  };
}
