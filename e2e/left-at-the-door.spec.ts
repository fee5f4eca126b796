import { execFileSync } from 'node:child_process';
import { drawDoorstep } from '../server/src/demo/doorstep';
import { orderUpTo } from '../server/src/testing/journeys';
import { button, goOffline, shown } from './support/ordering';
import { expect, test } from './support/test';
import { languages, textsIn } from './support/wording';

const dish = 'İçli Köfte <b>& Şalgam</b> ığ';
const note = '<img src=x> acısız';

for (const language of languages) {
  test(`an order is printed, left at the door in a dead zone, rated and kept as a PDF (${language})`, async ({
    server,
    open,
  }) => {
    const t = textsIn(language);
    const partner = await server.partner({ menu: [{ section: 'Köfteler', name: dish, priceKurus: 12_000 }] });
    const checkout = { note, wishes: { leaveAtDoor: true }, tipKurus: 1000, totalKurus: 26_500 };
    const { id, code, customer, driver } = await orderUpTo(server, 'assigned', { partner, checkout });

    const board = await open(partner, { language, viewport: { width: 1200, height: 800 } });
    const printed = board.evaluate(
      () =>
        new Promise<{ text: string; size: string }>((resolve) => {
          const listen = ({ target }: Event) => {
            const view = (target as HTMLIFrameElement).contentWindow;
            if (!view) return;
            const rules = view.document.styleSheets[0]!.cssRules;
            view.print = () => resolve({ text: view.document.body.textContent, size: rules[0]!.cssText });
          };
          document.addEventListener('load', listen, true);
        }),
    );
    await button(board, t('partner.ticket.print', { code })).click();
    const ticket = await printed;
    for (const text of [`#${code}`, dish, note, '₺240']) expect(ticket.text).toContain(text);
    expect(ticket.text).not.toMatch(/Defne|Emre|Moda|Yeşil kapı|₺265/);
    expect(ticket.size).toMatch(/size: 80mm \d+mm/);
    await board.close();

    const phone = await open(driver, { language });
    const tap = (key: string) => button(phone, t(key)).click();
    const keepsPhoto = () => phone.evaluate(() => JSON.stringify(localStorage).includes('data:image'));
    await button(phone, t('driver.step.toRestaurant')).waitFor();
    await goOffline(phone);
    for (const stage of ['toRestaurant', 'toDoor', 'atDoor']) await tap(`driver.step.${stage}`);
    const [camera] = await Promise.all([phone.waitForEvent('filechooser'), tap('driver.photo.take')]);
    const buffer = Buffer.from(await (await drawDoorstep()).arrayBuffer());
    await camera.setFiles({ name: 'door.webp', mimeType: 'image/webp', buffer });
    await tap('driver.photo.send');
    await expect.poll(keepsPhoto).toBe(true);

    const page = await open(customer, { language, path: `orders/${id}` });
    await shown(page, `#${code}`).first().waitFor();
    // The signal is good enough for the steps and too weak for the photo, and then the app restarts.
    await phone.route('**/door-photo', (route) => route.abort());
    await phone.context().setOffline(false);
    await expect(button(page, t('feedback.rate.order'))).toBeVisible();
    await phone.reload();
    await phone.unrouteAll();
    await expect(page.getByRole('img', { name: t('food.doorPhoto.name') })).toHaveJSProperty('naturalWidth', 800);
    await expect.poll(keepsPhoto).toBe(false);
    await phone.close();

    await button(page, t('feedback.rate.order')).click();
    await page.getByRole('radio', { name: t('feedback.star', { count: 5 }) }).click();
    await page.getByRole('radio', { name: t('feedback.food.mark', { stars: 1 }) }).click();
    await button(page, t('feedback.submit')).click();
    await expect(shown(page, t('feedback.escalated'))).toBeVisible();

    await page.goto(`orders/${id}`);
    await page.getByRole('button', { name: t('history.receipt'), exact: true }).click();
    const [pdf] = await Promise.all([page.waitForEvent('download'), button(page, t('history.pdf.share')).click()]);
    expect(pdf.suggestedFilename()).toBe(t('history.pdf.file', { code }));
    const receipt = execFileSync('pdftotext', ['-layout', await pdf.path(), '-'], { encoding: 'utf8' });
    for (const text of [`#${code}`, dish, '4242']) expect(receipt).toContain(text);
    expect(receipt).toMatch(/₺240[.,]00[^]*₺15[.,]00[^]*₺10[.,]00[^]*₺265[.,]00/);
    expect(receipt).not.toContain('Emre');

    const agent = await server.agent();
    const [escalation] = (await agent.call('GET /desk/cases')).items;
    const desk = await open(agent, {
      language,
      path: `desk/escalations?id=${escalation!.id}`,
      viewport: { width: 1440, height: 900 },
    });
    await expect(shown(desk, t('agent.cases.hiddenFromBoth'))).toBeVisible();
    await button(desk, t('agent.jobs.showDoorPhoto')).click();
    await expect(desk.getByRole('img', { name: t('agent.jobs.doorPhoto') })).toHaveJSProperty('naturalWidth', 800);
  });
}
