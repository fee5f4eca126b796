import { expect, type Locator } from '@playwright/test';

/**
 * Taps the target, then taps whatever lies on that spot `gapMs` later, and gives the name of the control that the second
 * tap reached, or null. The page times the second tap itself, so that a busy machine cannot stretch the gap.
 */
export async function tapTwice(target: Locator, gapMs: number) {
  await target.click({ trial: true });
  const second = await target.page().evaluateHandle((gap) => {
    const reached = new Promise<string | null>((resolve) => {
      const tapAgain = ({ clientX, clientY }: MouseEvent) => {
        const hit = document.elementFromPoint(clientX, clientY)!;
        const control = hit.closest('button, [tabindex]');
        for (const type of ['mousedown', 'mouseup', 'click']) {
          hit.dispatchEvent(new MouseEvent(type, { bubbles: true, clientX, clientY, detail: 1 }));
        }
        resolve(control && (control.ariaLabel ?? control.textContent));
      };
      addEventListener('click', (first) => setTimeout(tapAgain, gap, first), { capture: true, once: true });
    });
    return { reached };
  }, gapMs);
  await target.click();
  return second.evaluate(({ reached }) => reached);
}

/** A double tap whose second half must reach no control. */
export async function doubleTap(target: Locator, gapMs = 350) {
  expect(await tapTwice(target, gapMs), `what the second tap on ${target} reached`).toBeNull();
}
