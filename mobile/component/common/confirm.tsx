import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { observable, useObservable } from '@/utils/observable';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Art, type ArtName } from './Art';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  art?: ArtName;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asked = observable<(Question & { answer: (yes: boolean) => void }) | null>(null);
/** iOS shows a modal only from the one in front, so the host that mounted last asks. */
const hosts = observable<string[]>([]);

/** `if (await confirm({ title, confirmLabel })) …` */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      asked.set(null);
      resolve(yes);
    };
    asked.set({ ...question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const question = useObservable(asked);
  const inFront = useObservable(hosts).at(-1) === id;
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((each) => each !== id));
  }, [id]);
  if (!question || !inFront) return null;

  const { title, body, art, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = question;
  return (
    <Overlay name={title} onClose={() => answer(false)} className="justify-center p-6">
      <View className="max-h-full w-full max-w-[380px] gap-2.5 rounded-sheet bg-white p-5 pt-6">
        <ScrollView contentContainerClassName="gap-2.5">
          {art && <Art name={art} size={72} style={{ alignSelf: 'center' }} />}
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {body && (
            <Text color="body" className="text-center">
              {body}
            </Text>
          )}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          onPress={() => answer(true)}
          className="mt-2"
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
      </View>
    </Overlay>
  );
}
