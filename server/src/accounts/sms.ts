import { SECOND } from '@moto/contract/policy';
import type { Logger } from 'pino';
import type { CodeSender } from './services';

/** Any gateway that takes Kannel's `sendsms` form: a GET with `to` and `text` added to the operator's address. */
export function createSmsSender(gatewayUrl: string, log: Logger): CodeSender {
  return {
    async send(number, code, serviceName) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', number);
      // Plain ASCII, so it is one message in any gateway's default alphabet.
      const name = serviceName
        .replaceAll('ı', 'i')
        .normalize('NFKD')
        .replace(/[^ -~]/g, '');
      url.searchParams.set(
        'text',
        `${code} ${name} kodunuz. Kimseyle paylasmayin. / Your ${name} code. Never share it.`,
      );
      const signal = AbortSignal.timeout(8 * SECOND);
      const response = await fetch(url, { signal }).catch(() => undefined);
      await response?.body?.cancel();
      if (response?.ok) return 'sent';
      log.error({ statusCode: response?.status }, 'the SMS gateway did not take a code');
      return signal.aborted ? 'unknown' : 'refused';
    },
  };
}
