import { fold } from '@moto/contract/folding';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  ChoiceRow,
  Field,
  Footnote,
  QueryView,
  Sheet,
  Skeleton,
  Text,
} from '@/component/common';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { sendMessage } from './outbox';
import { useDishesOnSale, useOrderedDishes } from './queries';

const MOST_SUGGESTIONS = 12;
const LONGEST_NAME = 120;

/** A kitchen's "We're out of X: is Y all right?". */
export function SubstituteSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const ordered = useOrderedDishes(orderId);
  const [chosen, setChosen] = useState<string>();
  const [typed, setTyped] = useState('');
  const soldOut = chosen ?? (ordered.data?.length === 1 ? ordered.data[0] : undefined);
  const instead = typed.trim();
  const suggestions = (useDishesOnSale(orderId).data ?? [])
    .filter((name) => name !== soldOut && fold(name).includes(fold(instead)))
    .slice(0, MOST_SUGGESTIONS);
  const ask = (): void => {
    if (soldOut) sendMessage(orderId, { to: 'customer', substitute: { soldOut, instead } });
    onClose();
  };

  return (
    <Sheet
      title={t('chat.substitute.title')}
      onClose={onClose}
      footer={<Button icon="send" label={t('chat.substitute.ask')} disabled={!soldOut || !instead} onPress={ask} />}
    >
      <Text variant="label">{t('chat.substitute.soldOut')}</Text>
      <QueryView query={ordered} skeleton={<Skeleton rows={2} height={44} />}>
        {(names) => (
          <View role="radiogroup" aria-label={t('chat.substitute.soldOut')}>
            {names.map((name) => (
              <ChoiceRow
                key={name}
                kind="radio"
                label={name}
                checked={name === soldOut}
                onPress={() => setChosen(name)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <Field label={t('chat.substitute.instead')} value={typed} onChangeText={setTyped} maxLength={LONGEST_NAME} />
      <ChipRow>
        {suggestions.map((name) => (
          <Chip key={name} outlined label={name} onPress={() => setTyped(name)} />
        ))}
      </ChipRow>
      <ContactWarning text={typed} />
      <Footnote text={t('chat.substitute.priceStays')} />
    </Sheet>
  );
}
