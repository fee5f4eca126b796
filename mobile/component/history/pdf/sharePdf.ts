import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { colors } from '@/component/common/theme';
import { saveFile } from '@/services/files';
import { markup, type Markup } from '@/utils/markup';
import type { Block, ReceiptContents } from './contents';

const MARGIN = 48;
/** In points. iOS takes its margins from here, and Android from the page's own style. */
const A4 = { width: 595, height: 842, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };

const block = ({ label, lines }: Block): Markup =>
  markup`<section><b>${label}</b>${lines.map((line) => markup`<p>${line}</p>`)}</section>`;

function page({ serviceName, title, facts, dishes, amounts, outcomes, footnote }: ReceiptContents): Markup {
  const rows = dishes.map(
    ({ qty, name, details, amount, struck }) => markup`<div class="row dish ${struck && 'struck'}">
      <span>${qty}</span><section><b>${name}</b><p>${details}</p></section><output>${amount}</output>
    </div>`,
  );
  const sums = amounts.map(
    ({ label, value, total }) =>
      markup`<div class="row sum ${total && 'total'}"><section>${label}</section><output>${value}</output></div>`,
  );
  return markup`<!doctype html>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>
    @page { margin: ${MARGIN}pt; }
    * { margin: 0; }
    body { font: 10.5pt/1.35 Roboto, system-ui, sans-serif; overflow-wrap: anywhere; }
    p { color: ${colors.body}; white-space: pre-line; }
    .row { display: flex; gap: 16pt; align-items: baseline; break-inside: avoid; }
    .row > section { flex: 1; }
    header { padding-bottom: 10pt; border-bottom: 5pt solid ${colors.brand}; }
    .facts { margin: 20pt 0; }
    .dish { padding: 7pt 0; border-top: 1pt solid ${colors.hairline}; }
    .struck b, .struck output { text-decoration: line-through; }
    .sum { margin: 5pt 0 0 50%; }
    .total { padding-top: 5pt; border-top: 1pt solid; font-size: 15pt; font-weight: bold; }
    footer > * { margin-top: 16pt; break-inside: avoid; }
  </style>
  <header class="row"><section><h1>${serviceName}</h1></section><h2>${title}</h2></header>
  <div class="row facts">${facts.map(block)}</div>
  ${rows}${sums}
  <footer>${outcomes.map(block)}<p><small>${footnote}</small></p></footer>`;
}

/** The phone's own web view sets the page, so the app carries no PDF library and no font. */
export async function sharePdf(fileName: string, contents: ReceiptContents): Promise<void> {
  const printed = new File((await printToFileAsync({ html: page(contents).source, ...A4 })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await saveFile(fileName, bytes);
}
