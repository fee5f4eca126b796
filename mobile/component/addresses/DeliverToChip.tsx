import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { floating, Icon, PINNED_TEXT_SCALE, Text, Touchable } from '@/component/common';
import { useCramped } from '@/utils/useCramped';
import { DeliveryPicker } from './DeliveryPicker';
import { useDeliveryAddress } from './useDeliveryAddress';
import { addressTitle } from './wording';

export function DeliverToChip(): ReactNode {
  const { t } = useTranslation();
  const { address, spot } = useDeliveryAddress();
  const [picking, setPicking] = useState(false);
  const cramped = useCramped();
  const where = address ? addressTitle(address) : t(spot ? 'addresses.whereIAm' : 'addresses.choose');
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${t('addresses.deliverTo')} ${where}`}
        onPress={() => setPicking(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-full bg-ink px-3.5 active:opacity-70"
        style={floating}
      >
        <Icon name="location" size={17} color="brand" />
        {!cramped && spot && (
          <Text variant="small" color="night-text" className="shrink-0">
            {t('addresses.deliverTo')}
          </Text>
        )}
        <Text
          variant="smallStrong"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          className="shrink"
        >
          {where}
        </Text>
        <Icon name="chevron-down" size={16} color="white" />
      </Touchable>
      {picking && <DeliveryPicker onClose={() => setPicking(false)} />}
    </>
  );
}
