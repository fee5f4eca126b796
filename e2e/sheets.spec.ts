import { button } from './support/ordering';
import { expect, test } from './support/test';

test('a sheet and its question each take the keyboard while they are still fading in', async ({ server, open }) => {
  const page = await open(await server.signIn(undefined, 'Baran'), { path: 'apply' });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const opener = button(page, /^Portrait/);
  await opener.focus();
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });

  const sheet = page.getByRole('dialog', { name: 'Portrait' });
  await page.keyboard.press('Enter');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  // A second press must not close what the first one opened.
  await page.keyboard.press('Enter');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose photo').click()]);
  await chooser.setFiles('mobile/assets/art/scooter-yellow.webp');
  await expect(button(page, 'Save')).toBeEnabled();

  const question = page.getByRole('dialog', { name: /^Discard/ });
  await page.keyboard.press('Escape');
  await expect(question.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await expect(sheet.locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await question.getByRole('button', { name: 'Discard' }).click();
  await expect(opener).toBeFocused();
});

test('a sheet follows a drag, returns from a short one and closes on a long one', async ({ server, open }) => {
  const page = await open(await server.signIn(undefined, 'Baran'), { path: 'apply' });
  await button(page, /^Portrait/).click();
  const title = page.getByRole('dialog').getByRole('heading', { name: 'Portrait' });
  const top = async () => Math.round((await title.boundingBox())!.y);
  await title.hover();
  const resting = await top();
  const dragBy = async (distance: number) => {
    await title.hover({ position: { x: 100, y: 20 } });
    await page.mouse.down();
    await page.mouse.move(100, resting + 20 + distance, { steps: 4 });
    await expect.poll(top).toBeGreaterThan(resting + distance - 3);
    await page.mouse.up();
  };

  await dragBy(20);
  await expect.poll(top).toBe(resting);
  await dragBy(140);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
