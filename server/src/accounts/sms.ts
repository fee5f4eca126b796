import { MINUTE, policy, SECOND } from '@moto/contract/policy';
import type { Logger } from 'pino';
import type { CodeSender, SmsGateway } from './services';

/** Plain ASCII is one message in any gateway's default alphabet. */
function plainAscii(text: string): string {
  return text
    .replaceAll('ı', 'i')
    .normalize('NFKD')
    .replace(/[^ -~]/g, '');
}

/** Any gateway that takes Kannel's `sendsms` form: a GET with `to`, `text` and `validity` added to its address. */
export function createSmsGateway(gatewayUrl: string, log: Logger, what = 'a notice'): SmsGateway {
  return async (number, text, validMs) => {
    const url = new URL(gatewayUrl);
    url.searchParams.set('to', number);
    url.searchParams.set('text', plainAscii(text));
    url.searchParams.set('validity', String(validMs / MINUTE));
    const signal = AbortSignal.timeout(8 * SECOND);
    const response = await fetch(url, { signal }).catch(() => undefined);
    await response?.body?.cancel();
    if (response?.ok) return 'sent';
    log.error({ statusCode: response?.status }, `the SMS gateway did not take ${what}`);
    return signal.aborted ? 'unknown' : 'refused';
  };
}

/** The carrier drops a code that it could not deliver while it worked. */
export function createSmsSender(gatewayUrl: string, log: Logger): CodeSender {
  const gateway = createSmsGateway(gatewayUrl, log, 'a code');
  return {
    send(number, code, name) {
      const text = `${code} ${name} kodunuz. Kimseyle paylaşmayın. / Your ${name} code. Never share it.`;
      return gateway(number, text, policy.accounts.codeLifeMs);
    },
  };
}
