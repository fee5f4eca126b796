import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Footnote, IconDisc, Sheet, Text, TIGHT_TEXT_SCALE } from '@/component/common';
import { useDemo } from '@/services/service';
import { useMe } from '@/store/store';
import { OtherPhonePin } from './OtherPhonePin';
import { dial, type Line } from './useCall';
import { asDialled } from './wording';

/** Stays behind the dialler, and is all that a device with none shows. */
export function LineSheet({
  line,
  onClose,
  children,
}: {
  line: Line;
  onClose: () => void;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const demo = useDemo();
  const ownPhone = useMe().role === 'partner' ? 'calls.dialFromKitchen' : 'calls.dialByHand';
  return (
    <Sheet
      title={t('calls.title')}
      onClose={onClose}
      footer={<Button icon="call" label={t('calls.dialAgain')} onPress={() => dial(line)} />}
    >
      <View className="items-center gap-1.5 rounded-card border border-brand bg-brand-wash p-4">
        <IconDisc icon="shield-checkmark" tone="brand" size={48} />
        <Text variant="strong" className="text-center">
          {t('calls.hidden')}
        </Text>
        <Text variant="title" selectable maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-center">
          {asDialled(line.proxyNumber)}
        </Text>
        <Text variant="small" className="text-center">
          {t(line.id ? 'calls.bothHidden' : 'calls.hiddenFromAgents')}
        </Text>
      </View>
      {children}
      {line.id && <OtherPhonePin sessionId={line.id} />}
      {demo && <Banner tone="neutral" icon="flask-outline" title={t('calls.madeUp')} body={t('calls.madeUpWhy')} />}
      <Footnote text={t(line.id ? ownPhone : 'calls.dialFromAnywhere')} />
    </Sheet>
  );
}
