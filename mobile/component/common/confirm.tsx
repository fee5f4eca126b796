import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationRef } from '@/services/navigation';
import { store } from '@/store/store';
import { observable, useObservable } from '@/utils/observable';
import { Art, type ArtName } from './Art';
import { Button } from './Button';
import { ModalLayer } from './Overlay';
import { guardDoubleTap } from './tapGuard';
import { Text } from './Text';

const MARGIN = 24;

interface Question {
  title: string;
  body?: string;
  art?: ArtName;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface OpenQuestion extends Question {
  askerId?: string;
  answer: (yes: boolean) => void;
}

const asked = observable<OpenQuestion | null>(null);
/** iOS shows a modal only from the one in front, so the host that mounted last asks. */
const hosts = observable<string[]>([]);

/** Who is signed in, and which screen is in front. */
function currentContext(): string {
  const screen = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
  return JSON.stringify([store.getState().session.user?.id, screen]);
}

function ask(question: Question, askerId?: string): Promise<boolean> {
  asked.get()?.answer(false);
  Keyboard.dismiss();
  const context = currentContext();
  return new Promise((resolve) => {
    const withdrawIfStale = (): void => {
      if (currentContext() !== context) answer(false);
    };
    const subscriptions = [store.subscribe(withdrawIfStale), navigationRef.addListener('state', withdrawIfStale)];
    const answer = (yes: boolean): void => {
      for (const unsubscribe of subscriptions) unsubscribe();
      asked.set(null);
      resolve(yes);
    };
    asked.set({ ...question, askerId, answer });
  });
}

/** `if (await confirm({ title, confirmLabel })) …` Leaving the screen or signing out answers no. */
export function confirm(question: Question): Promise<boolean> {
  return ask(question);
}

/**
 * `confirm` for a question about something that can end by itself, such as a job. It also answers no when the component
 * goes, or when `subject` changes.
 */
export function useConfirm(subject?: string | boolean): typeof confirm {
  const id = useId();
  useEffect(
    () => () => {
      if (asked.get()?.askerId === id) asked.get()?.answer(false);
    },
    [id, subject],
  );
  return (question) => ask(question, id);
}

function Dialog({ title, body, art, confirmLabel, cancelLabel, danger, answer }: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const decline = (): void => answer(false);
  return (
    <ModalLayer name={title} onBack={decline}>
      {/* Paper's Dialog is this Modal, with a scrim whose name cannot be translated. */}
      <PaperModal
        visible
        onDismiss={guardDoubleTap(decline)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={{ width: Math.min(380, width - 2 * MARGIN), alignSelf: 'center', borderRadius: 28 }}
      >
        <View
          className="gap-2.5 rounded-sheet bg-white p-5 pt-6"
          style={{ maxHeight: height - top - bottom - 2 * MARGIN }}
        >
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
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={decline} />
        </View>
      </PaperModal>
    </ModalLayer>
  );
}

export function ConfirmHost(): ReactNode {
  const id = useId();
  const question = useObservable(asked);
  const inFront = useObservable(hosts).at(-1) === id;
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((each) => each !== id));
  }, [id]);
  return question && inFront && <Dialog key={question.title} {...question} />;
}
