import { categoryInput, type CategoryInput } from '@moto/contract/desk-restaurants';
import type { CategoryDetails } from '@moto/contract/restaurants';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  confirm,
  DishPicture,
  ErrorLine,
  LinkButton,
  ListRow,
  QueryView,
  Sheet,
  Text,
} from '@/component/common';
import { FormField, useSchemaForm } from '@/component/common/forms';
import { DrawingPicker } from '@/component/restaurants/DrawingPicker';
import { useCategories } from '@/component/restaurants/queries';
import { languageNames } from '@/i18n/language';
import { DeskScreen } from '../DeskScreen';
import { useAddCategory, useChangeCategory, useDeleteCategory } from './queries';

const blank: CategoryInput = { names: { tr: '', en: '' }, art: 'fork-and-knife-with-plate' };

function CategorySheet({
  category,
  onClose,
}: {
  category: CategoryDetails | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(categoryInput, category ?? blank);
  const art = useController({ control, name: 'art' }).field;
  const closing = { inlineError: true, onSuccess: onClose };
  const add = useAddCategory(closing);
  const change = useChangeCategory(closing);
  const deletion = useDeleteCategory(closing);
  const save = handleSubmit((body) =>
    category ? change.mutate({ params: { id: category.id }, body }) : add.mutate({ body }),
  );
  async function askToDelete(id: string): Promise<void> {
    if (
      await confirm({
        title: t('agent.restaurants.categories.askDelete'),
        confirmLabel: t('common.delete'),
        danger: true,
      })
    )
      deletion.mutate({ params: { id } });
  }
  const footer = (
    <>
      <ErrorLine error={add.error ?? change.error ?? deletion.error} />
      <Button label={t('common.save')} busy={add.isPending || change.isPending} onPress={save} />
    </>
  );
  return (
    <Sheet title={t(`agent.restaurants.categories.${category ? 'edit' : 'add'}`)} onClose={onClose} footer={footer}>
      <FormField control={control} name="names.tr" label={languageNames.tr} />
      <FormField control={control} name="names.en" label={languageNames.en} />
      {category && (
        <LinkButton
          color="danger"
          label={t('agent.restaurants.categories.delete')}
          onPress={() => askToDelete(category.id)}
        />
      )}
      <DrawingPicker value={art.value} onChange={art.onChange} />
    </Sheet>
  );
}

export default function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<CategoryDetails | 'new'>();
  return (
    <DeskScreen
      title={t('agent.section.Categories')}
      footer={<Button icon="add" label={t('agent.restaurants.categories.add')} onPress={() => setEditing('new')} />}
    >
      <Text color="body">{t('agent.restaurants.categories.intro')}</Text>
      <QueryView query={useCategories()}>
        {({ items }) => (
          <Card className="gap-2">
            {items.map((category) => (
              <ListRow
                key={category.id}
                leading={<DishPicture picture={category} size={44} />}
                title={category.names.tr}
                subtitle={category.names.en}
                onPress={() => setEditing(category)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {editing && (
        <CategorySheet category={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />
      )}
    </DeskScreen>
  );
}
