import { EVERYONE, publish } from '../platform/events';
import type { Host } from '../platform/host';
import { ANNOUNCE } from './changes';
import { pauseState } from './pause';
import { currentTariff, type TariffServices } from './tariff';

export function registerTariff({ api, due }: Host, s: TariffServices): void {
  api.route('GET /tariff', () => currentTariff(s));
  api.route('GET /service/pause', () => pauseState(s));
  due.on(ANNOUNCE, () => Promise.resolve(publish(s, EVERYONE, 'tariff.changed', {})));
}
