import { foodArt, type FoodArt } from '@moto/contract/art';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture, Touchable } from '@/component/common';

export function DrawingPicker({ value, onChange }: { value: FoodArt; onChange: (art: FoodArt) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap justify-center gap-1">
      {foodArt.options.map((art, index) => (
        <Touchable
          key={art}
          role="radio"
          aria-checked={art === value}
          aria-label={t('partner.photo.drawingNumber', { number: index + 1 })}
          onPress={() => onChange(art)}
          className={`rounded-2xl border-2 p-0.5 active:opacity-60 ${art === value ? 'border-ink' : 'border-white'}`}
        >
          <DishPicture picture={{ art }} size={56} />
        </Touchable>
      ))}
    </View>
  );
}
