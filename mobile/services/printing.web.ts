import type { Markup } from '@/utils/markup';

const PIXELS_PER_MM = 96 / 25.4;

let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app itself, so the page goes into a frame of its own, where no script may run. */
export async function printOnRoll(page: Markup, widthMm: number): Promise<void> {
  // Not every browser says when its dialog has finished with a frame, so each stays until the next.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${widthMm}mm; height: 0`;
  frame.srcdoc = page.source;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const view = frame.contentWindow;
  if (!view) return;
  // CSS has no page of open length, and a printer feeds and cuts a whole page. One wider than long would be turned.
  const lengthMm = Math.ceil(Math.max(view.document.body.scrollHeight / PIXELS_PER_MM, widthMm)) + 1;
  view.document.styleSheets[0]?.insertRule(`@page { size: ${widthMm}mm ${lengthMm}mm; }`);
  view.print();
}
