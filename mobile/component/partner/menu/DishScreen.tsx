import type { OwnDish } from '@moto/contract/menu-editing';
import { allergen } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  ChoiceRow,
  EmptyState,
  ErrorLine,
  IconButton,
  QueryView,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/component/common';
import { FormField } from '@/component/common/forms';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { goToWorkspace, type ScreenProps } from '@/services/navigation';
import { EditorScreen } from '../EditorScreen';
import { useOwnMenu } from '../queries';
import { publicText, type DishForm } from './dishForm';
import { DishPhoto } from './DishPhoto';
import { OptionGroups } from './OptionGroups';
import { sectionsOf } from './sections';
import { useDishEditor } from './useDishEditor';

type Part = Pick<DishForm, 'control'>;

function SectionChips({ control, sections }: Part & { sections: string[] }): ReactNode {
  const { field } = useController({ control, name: 'section' });
  return (
    <ChipRow>
      {sections.filter(Boolean).map((section) => (
        <Chip
          key={section}
          label={section}
          selected={section === field.value}
          onPress={() => field.onChange(section)}
        />
      ))}
    </ChipRow>
  );
}

function Switch({ control, name }: Part & { name: 'available' | 'soldOutToday' }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={t(`partner.dish.${name}`)}
      hint={t(`partner.dish.${name}Hint`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function Allergens({ control }: Part): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'allergens' }).field;
  return (
    <View className="flex-row flex-wrap">
      {allergen.options.map((code) => (
        <ChoiceRow
          key={code}
          kind="checkbox"
          label={t(`food.allergens.${code}`)}
          checked={value.includes(code)}
          onPress={() => onChange(value.includes(code) ? value.filter((each) => each !== code) : [...value, code])}
          className="min-w-[50%] max-w-full pr-2"
        />
      ))}
    </View>
  );
}

function Warning({ form }: { form: DishForm }): ReactNode {
  return <ContactWarning reader="public" text={useWatch({ control: form.control, compute: publicText })} />;
}

function Editor({ dish, menu }: { dish: OwnDish | undefined; menu: OwnDish[] }): ReactNode {
  const { t } = useTranslation();
  const { form, photo, setPhoto, save, remove, saving, error } = useDishEditor(dish);
  const { control } = form;
  const footer = (
    <>
      <Warning form={form} />
      <ErrorLine error={error} />
      <Button label={t('common.save')} busy={saving} onPress={save} />
    </>
  );
  return (
    <EditorScreen
      title={t(dish ? 'partner.dish.edit' : 'partner.dish.new')}
      right={
        dish && <IconButton icon="trash-outline" tone="danger" label={t('partner.dish.delete')} onPress={remove} />
      }
      footer={footer}
    >
      <DishPhoto control={control} savedUrl={dish?.photoUrl} photo={photo} onChange={setPhoto} />
      <FormField control={control} name="name" label={t('partner.dish.name')} />
      <FormField
        control={control}
        name="priceKurus"
        label={t('partner.dish.price')}
        hint={t('partner.dish.priceHint')}
        inputMode="decimal"
        leading={<Text variant="strong">₺</Text>}
      />
      <FormField control={control} name="description" label={t('partner.dish.description')} multiline />
      <FormField
        control={control}
        name="section"
        label={t('partner.dish.section')}
        placeholder={t('partner.dish.sectionExample')}
      />
      <SectionChips control={control} sections={sectionsOf(menu)} />
      <Switch control={control} name="available" />
      {dish && <Switch control={control} name="soldOutToday" />}
      <OptionGroups control={control} others={menu.filter((other) => other !== dish)} />
      <SectionTitle title={t('partner.dish.allergens')} />
      <Allergens control={control} />
    </EditorScreen>
  );
}

export default function DishScreen({ route }: ScreenProps<'PartnerDish' | 'PartnerNewDish'>): ReactNode {
  const { t } = useTranslation();
  const menu = useOwnMenu();
  const id = route.params?.id;
  const dish = menu.data?.items.find((each) => each.id === id);
  if (menu.data && (dish || !id)) return <Editor key={id} dish={dish} menu={menu.data.items} />;
  return (
    <EditorScreen title={t(id ? 'partner.dish.edit' : 'partner.dish.new')}>
      <QueryView query={menu}>
        {() => (
          <EmptyState
            art="search"
            title={t('problems.not_found')}
            action={{ label: t('partner.tabs.PartnerMenu'), onPress: () => goToWorkspace('PartnerMenu') }}
          />
        )}
      </QueryView>
    </EditorScreen>
  );
}
