import type { Allergen } from '@moto/contract/restaurants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, ChoiceRow, Footnote, Sheet, SwitchRow } from '@/component/common';
import { useNarrow } from '@/utils/useNarrow';
import { myAllergens, useMyAllergens } from './myAllergens';

function toggle(allergen: Allergen): void {
  void myAllergens.update(({ avoided, hide }) => ({
    hide,
    avoided: avoided.includes(allergen) ? avoided.filter((each) => each !== allergen) : [...avoided, allergen],
  }));
}

export function AllergenSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { avoided, hide } = useMyAllergens();
  const narrow = useNarrow();
  // The contract's own list is a schema, which would bring zod to the menu.
  const names = Object.entries(t('food.allergens', { returnObjects: true })) as [Allergen, string][];
  return (
    <Sheet
      title={t('food.avoid.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View className="flex-row flex-wrap">
        {names.map(([allergen, name]) => (
          <ChoiceRow
            key={allergen}
            kind="checkbox"
            label={name}
            checked={avoided.includes(allergen)}
            onPress={() => toggle(allergen)}
            className={narrow ? 'w-full' : 'w-1/2'}
          />
        ))}
      </View>
      <Card>
        <SwitchRow
          label={t('food.avoid.hide')}
          hint={t('food.avoid.hideHint')}
          value={hide}
          onChange={(on) => void myAllergens.update((mine) => ({ ...mine, hide: on }))}
        />
      </Card>
      <Banner icon="alert-circle" title={t('food.avoid.caution')} />
      <Footnote icon="lock-closed" text={t('food.avoid.onDevice')} />
    </Sheet>
  );
}
