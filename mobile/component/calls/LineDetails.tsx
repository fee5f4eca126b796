import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Footnote, IconDisc, Text } from '@/component/common';
import { useDemo } from '@/services/service';
import { useMe } from '@/store/store';
import { OtherPhonePin } from './OtherPhonePin';
import { dial, type Line } from './useCall';

/** As it is keyed in Turkey: 0850 000 00 01. Another country's number stays in international form. */
function asDialled(number: string): string {
  return number.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}

export function LineDetails({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const demo = useDemo();
  const ownPhone = useMe().role === 'partner' ? 'calls.dialFromKitchen' : 'calls.dialByHand';
  return (
    <>
      <View className="items-center gap-1.5 rounded-card border border-brand bg-brand-wash p-4">
        <IconDisc icon="shield-checkmark" tone="brand" size={48} />
        <Text variant="strong" className="text-center">
          {t('calls.hidden')}
        </Text>
        <Text variant="display" selectable className="text-center">
          {asDialled(line.proxyNumber)}
        </Text>
        <Text variant="small" className="text-center">
          {t(line.id ? 'calls.bothHidden' : 'calls.hiddenFromAgents')}
        </Text>
      </View>
      {demo && <Banner tone="neutral" icon="flask-outline" title={t('calls.madeUp')} body={t('calls.madeUpWhy')} />}
      <Button icon="call" label={t('calls.dialAgain')} onPress={() => dial(line)} />
      <Footnote text={t(line.id ? ownPhone : 'calls.dialFromAnywhere')} />
      {line.id && <OtherPhonePin sessionId={line.id} />}
    </>
  );
}
