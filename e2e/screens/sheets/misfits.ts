import type { Page } from '@playwright/test';

/** Runs in the page. Text that scrolls sideways or ends in an ellipsis is meant to run past its edge. */
const findMisfits = `(() => {
  const misfits = new Set();
  const inFront = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const texts = document.createTreeWalker(inFront, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.parentElement.closest('[aria-hidden=true], .maplibregl-map')) continue;
    let frame = text.parentElement;
    while (getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement;
    const { overflowX, textOverflow } = getComputedStyle(frame);
    const clips = overflowX === 'hidden' && textOverflow !== 'ellipsis';
    for (const { 0: word, index } of text.data.matchAll(/[^-–/\\s]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (parts.some(({ top }) => Math.abs(top - parts[0].top) > 1)) misfits.add('broken: ' + word);
      if (clips && parts[0]?.right > frame.getBoundingClientRect().right + 1) misfits.add('clipped: ' + word);
    }
  }
  return [...misfits];
})()`;

/** The words that break in two or are cut off, those below the fold included. */
export const misfitsOn = (page: Page) => page.evaluate<string[]>(findMisfits);
