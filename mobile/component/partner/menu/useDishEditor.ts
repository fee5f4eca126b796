import type { OwnDish } from '@moto/contract/menu-editing';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { confirm } from '@/component/common';
import { useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { problemCode } from '@/services/errors';
import type { PickedFile } from '@/services/files';
import { goToWorkspace } from '@/services/navigation';
import { fetchOwnMenu, refreshMenu, saveDishFields, saveDishPhoto, useAddDish, useDeleteDish } from '../queries';
import { blankDish, dishForm, fieldsOf, fieldsThatDiffer, typedDish, type DishFields, type DishForm } from './dishForm';
import { mergeEdits } from './mergeEdits';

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

/** Each refusal means that the menu changed again between reading it and saving. */
const SAVE_TRIES = 3;

function askToOverwrite(clashing: (keyof DishFields)[]): Promise<boolean> {
  return confirm({
    title: t('partner.dish.clash.title', {
      fields: clashing.map((name) => t(`partner.dish.clash.fields.${name}`)).join(', '),
    }),
    body: t('partner.dish.clash.body'),
    confirmLabel: t('partner.dish.clash.mine'),
    cancelLabel: t('partner.dish.clash.theirs'),
  });
}

export function useDishEditor(dish: OwnDish | undefined): DishEditor {
  const form = useSchemaForm(dishForm, dish ? typedDish(fieldsOf(dish)) : blankDish);
  const [photo, setPhoto] = useState<PhotoChoice>();
  // The dish as the form started from it. A new dish whose photo failed to upload exists already, so it has one too.
  const [base, setBase] = useState(dish);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photo !== undefined);
  const leave = (): void => {
    allowLeaving();
    goToWorkspace('PartnerMenu');
  };
  const add = useAddDish({ inlineError: true });
  const deletion = useDeleteDish({ onSuccess: leave });

  /** Saves onto the dish as it is now. Gives undefined if the user would rather see another device's change first. */
  async function saveOnto(from: OwnDish, mine: DishFields, triesLeft = SAVE_TRIES): Promise<OwnDish | undefined> {
    const { items, version } = await fetchOwnMenu();
    const current = items.find(({ id }) => id === from.id) ?? from;
    const edits = { base: fieldsOf(from), mine, theirs: fieldsOf(current) };
    const [withMine, withTheirs] = [mergeEdits(edits, 'mine'), mergeEdits(edits, 'theirs')];
    const clashing = Object.keys(fieldsThatDiffer(withMine, withTheirs)) as (keyof DishFields)[];
    if (clashing.length > 0 && !(await askToOverwrite(clashing))) {
      setBase(current);
      form.reset(typedDish(withTheirs), { keepDefaultValues: true });
      return undefined;
    }
    try {
      return await saveDishFields(current.id, { ...fieldsThatDiffer(withMine, current), version });
    } catch (error) {
      if (problemCode(error) !== 'menu_changed' || triesLeft === 1) throw error;
      return saveOnto(current, withMine, triesLeft - 1);
    }
  }

  const saving = useMutation({
    mutationFn: async (body: DishFields) => {
      const saved = await (base ? saveOnto(base, body) : add.mutateAsync({ body }));
      if (!saved) return;
      setBase(saved);
      if (photo !== undefined) await saveDishPhoto(saved.id, photo);
      await refreshMenu();
      leave();
    },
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
