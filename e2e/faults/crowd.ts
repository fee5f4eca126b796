import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { priceBasket } from '@moto/contract/pricing';
import type { Route } from '@moto/contract/routes';
import type { WebSocket } from 'ws';
import { Client } from '../../server/src/demo/client';
import { at } from '../../server/src/geo/testing/made-up-town';
import { checkoutBody } from '../../server/src/testing/journeys';
import type { Courier, Customer, Partner } from '../../server/src/testing/server';

const PACE_MS = 200;
const [pickup, drop] = [at(400, 250), at(200, 1500)];

/** Cash cannot be refunded until its driver has confirmed it. */
const isOpen = (job: any) => job.endedAt === null || job.paymentStatus === 'cash_due';

/** People who, like the app, retry until they get an answer, each time on whichever process they reach. */
export class Crowd {
  /** The jobs that the service said it had made, by the idempotency key that asked for each. */
  readonly acknowledged = new Map<string, Set<string>>();
  /** The hand-ins that the service said it had recorded, by their ids. */
  readonly handIns = new Map<string, [string, number]>();
  /** What it said it had refunded, by job. */
  readonly refunded = new Map<string, number>();
  finished = 0;
  goneHome = false;

  constructor(
    private readonly urls: string[],
    private readonly random: () => number,
    private readonly manager: Client,
  ) {}

  private somewhere({ token }: Client) {
    return new Client(this.urls[Math.floor(this.random() * this.urls.length)], token);
  }

  private async insist(user: Client, route: Route, request: object = {}): Promise<any> {
    while (!this.goneHome) {
      try {
        const answer = await this.somewhere(user).send(route, request);
        const body: any = await answer.json();
        if (answer.status < 500 && answer.status !== 429) return answer.ok ? body : { refused: body.code };
      } catch {
        // The process died under the request.
      }
      await sleep(PACE_MS);
    }
    return {};
  }

  /** Sometimes sends it twice at once, as a double tap would. */
  private async tap(user: Client, route: Route, request: object) {
    return Promise.all(Array.from({ length: this.random() < 0.2 ? 2 : 1 }, () => this.insist(user, route, request)));
  }

  async shop(customer: Customer, partner: Partner, moreWanted: () => boolean) {
    while (moreWanted()) {
      const kind = this.random() < 0.6 ? 'orders' : 'rides';
      const paymentMethodId = this.random() < 0.7 ? customer.cardId : customer.cashId;
      const body =
        kind === 'orders'
          ? checkoutBody(customer, partner, { paymentMethodId, address: { text: 'Işık Sokağı', ...drop } })
          : { pickupLat: pickup.lat, pickupLng: pickup.lng, dropLat: drop.lat, dropLng: drop.lng, paymentMethodId };
      if ('items' in body) {
        const lines = body.items.map((line) => ({ optionIds: [], note: '', ...line }));
        body.totalKurus = priceBasket(partner.menu, lines, await this.insist(customer, 'GET /tariff')).totalKurus;
      }
      const idempotencyKey = randomUUID();
      const ids = new Set<string>(
        (await this.tap(customer, `POST /${kind}`, { body, idempotencyKey })).flatMap(({ id }) => id ?? []),
      );
      const [id] = ids;
      if (!id) continue;
      this.acknowledged.set(idempotencyKey, ids);
      const params = { id };
      if (this.random() < 0.1) await this.tap(customer, `POST /${kind}/:id/cancel`, { params });
      while (isOpen(await this.insist(customer, `GET /${kind}/:id`, { params }))) await sleep(PACE_MS);
      if (this.random() < 0.5) await this.refund(id, kind === 'orders' ? 'restaurant' : 'operator');
      this.finished++;
    }
  }

  private async refund(id: string, borneBy: string) {
    const body = { remedy: 'refund', amountKurus: 1250, borneBy };
    const answers = await this.tap(this.manager, 'POST /desk/jobs/:id/remedy', {
      params: { id },
      body,
      idempotencyKey: randomUUID(),
    });
    if (answers.some((answer) => answer.id)) this.refunded.set(id, body.amountKurus);
  }

  /** Keeps changing the tariff, and takes cash from whichever driver has the largest balance. */
  async manage(driverWithPlate: (plate: string) => Courier, moreWanted: () => boolean) {
    const upTo = (most: number) => Math.ceil(this.random() * most);
    const tap = (route: Route, request: object) =>
      this.tap(this.manager, route, { ...request, idempotencyKey: randomUUID() });
    while (moreWanted()) {
      await tap('POST /desk/tariff', {
        body: { deliveryFeeKurus: upTo(3000), commissionPercent: upTo(20), fareSharePercent: upTo(20) },
      });
      const { items = [] } = await this.insist(this.manager, 'GET /desk/ledger/accounts', {
        query: { kind: 'driver', limit: 1 },
      });
      for (const params of items) {
        const body = { kind: 'hand_in', amountKurus: upTo(20_000) };
        const answers = await tap('POST /desk/ledger/accounts/:id/transfers', { params, body });
        const id = answers.find((answer) => answer.id)?.id;
        if (id) this.handIns.set(id, [`driver ${driverWithPlate(params.detail).id}`, body.amountKurus]);
      }
      await sleep(5 * PACE_MS);
    }
  }

  async cook(partner: Partner) {
    while (!this.goneHome) {
      const { orders = [] } = await this.insist(partner, 'GET /partner/board');
      for (const { id, status, needsAcknowledgement } of orders) {
        const step = status === 'placed' ? 'accept' : needsAcknowledgement && 'acknowledge';
        if (step) await this.tap(partner, `POST /orders/:id/${step}`, { params: { id } });
      }
      await sleep(PACE_MS);
    }
  }

  /** Takes offers on a socket that keeps dropping, and over HTTP when the socket missed them. */
  async drive(driver: Courier) {
    let socket: WebSocket | undefined;
    const next: Record<string, Route> = {
      accepted: 'POST /orders/:id/pickup',
      preparing: 'POST /orders/:id/pickup',
      picked_up: 'POST /orders/:id/deliver',
      arriving: 'POST /orders/:id/deliver',
      assigned: 'POST /rides/:id/arrive',
      arrived: 'POST /rides/:id/start',
      on_trip: 'POST /rides/:id/complete',
      delivered: 'POST /jobs/:id/cash-collected',
      completed: 'POST /jobs/:id/cash-collected',
    };
    while (!this.goneHome) {
      if (this.random() < 0.05) socket?.terminate();
      if (socket?.readyState !== 1) {
        const opened = (socket = await this.somewhere(driver)
          .openSocket()
          .catch(() => undefined));
        opened
          ?.on('error', () => undefined)
          .on('message', (bytes) => {
            const { event, data } = JSON.parse(String(bytes));
            if (event === 'offer.new') opened.send(JSON.stringify({ event: 'offer.accept', data: { id: data.id } }));
          });
      }
      await this.insist(driver, 'POST /driver/location', { body: drop });
      const { offer, job } = await this.insist(driver, 'GET /driver/me');
      if (offer) await this.tap(driver, 'POST /driver/offers/:id/accept', { params: { id: offer.id } });
      else if (job)
        await this.tap(driver, next[job.status], {
          params: { id: job.id },
          body: { fix: job.status === 'assigned' ? job.pickup : drop },
        });
      await sleep(job ? 0 : 2 * PACE_MS);
    }
    socket?.terminate();
  }
}
