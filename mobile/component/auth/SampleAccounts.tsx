import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, Sheet, Text, Touchable, type IconName } from '@/component/common';
import { showError } from '@/services/toast';
import { signInAs, useSampleAccounts, type SampleAccount } from './queries';

const icons = {
  customer: 'person',
  driver: 'scooter',
  partner: 'restaurant',
  agent: 'headset',
  applicant: 'document-text',
} satisfies Record<string, IconName>;

const kindOf = ({ role, applicant }: SampleAccount): keyof typeof icons => (applicant ? 'applicant' : role);

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className="min-h-14 shrink grow items-center justify-center gap-1 rounded-2xl bg-night-field-deep px-1 active:opacity-60"
    >
      <Icon name={icon} color="brand" />
      <Text variant="tiny" color="white" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** In the demo: one tap for each role, and a list of all the rest. */
export function SampleAccounts(): ReactNode {
  const { t } = useTranslation();
  const samples = useSampleAccounts();
  const [listing, setListing] = useState(false);
  const { mutate: enter } = useMutation({ mutationFn: signInAs, onError: showError });
  if (!samples) return null;

  return (
    <View className="gap-2">
      <Text variant="label" color="night-text" className="text-center">
        {t('auth.samples')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {(['customer', 'partner', 'driver', 'agent'] as const).map((kind) => {
          const first = samples.find((sample) => kindOf(sample) === kind);
          return (
            first && <Tile key={kind} icon={icons[kind]} label={t(`auth.kinds.${kind}`)} onPress={() => enter(first)} />
          );
        })}
        <Tile icon="ellipsis-horizontal" label={t('auth.moreSamples')} onPress={() => setListing(true)} />
      </View>
      {listing && (
        <Sheet title={t('auth.allSamples')} onClose={() => setListing(false)}>
          <Text variant="small">{t('auth.samplesInvented')}</Text>
          {samples.map((sample) => (
            <ListRow
              key={sample.phone}
              icon={icons[kindOf(sample)]}
              iconTone="soft"
              title={sample.firstName}
              subtitle={t(`auth.kinds.${kindOf(sample)}`)}
              onPress={() => enter(sample)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
