import type { Offer } from '@moto/contract/driving';
import { SECOND } from '@moto/contract/policy';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { send, useSocketEvent } from '@/services/socket';
import { showToast } from '@/services/toast';
import { answerOffer, jobsOf, showErrorUnless, type OfferAnswer } from './queries';

/** A socket that died in a tunnel still takes frames, and an offer cannot wait for the heartbeat to notice. */
const SOCKET_PATIENCE_MS = 2 * SECOND;

/** Answers on the socket, and over HTTP when that is down or stays silent. Answering twice is harmless. */
export function useOfferAnswer({ id, jobId }: Offer): [OfferAnswer | null, (answer: OfferAnswer) => void] {
  const [answer, setAnswer] = useState<OfferAnswer | null>(null);

  useEffect(() => {
    if (!answer) return;
    const overHttp = (): void =>
      void answerOffer(id, answer).catch((error: unknown) => {
        if (answer === 'decline') return;
        setAnswer(null);
        void showErrorUnless((home) => jobsOf(home).some((job) => job.id === jobId), error);
      });
    const timer = setTimeout(overHttp, send(`offer.${answer}`, { id }) ? SOCKET_PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [answer, id, jobId]);

  useSocketEvent('offer.expired', (expired) => {
    if (expired.id === id && answer === 'accept') showToast({ tone: 'error', title: t('problems.offer_expired') });
  });

  return [answer, (given) => setAnswer(answer ?? given)];
}
