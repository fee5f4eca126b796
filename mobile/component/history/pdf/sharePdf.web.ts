import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { colors } from '@/component/common/theme';
import { saveFile } from '@/services/files';
import type { Block, ReceiptContents } from './contents';

/** Roboto has no emoji, and would draw a box for each. */
const EMOJI = /(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f/gu;
const printable = (text: string): string => text.replace(EMOJI, '');

const block = ({ label, lines }: Block): Content[] => [
  { text: printable(label), bold: true },
  { text: printable(lines.join('\n')), color: colors.body },
];

function billRows({ dishes, amounts }: ReceiptContents): TableCell[][] {
  const dishRows = dishes.map(({ qty, name, details, amount, struck }): TableCell[] => {
    const decoration = struck ? 'lineThrough' : undefined;
    const about = details ? [{ text: printable(details), color: colors.body }] : [];
    return [
      qty,
      [{ text: printable(name), bold: true, decoration }, ...about],
      { text: amount, alignment: 'right', decoration },
    ];
  });
  const sumRows = amounts.map(({ label, value, total }): TableCell[] => {
    const look = { alignment: 'right', ...(total && { bold: true, fontSize: 15 }) } as const;
    return ['', { text: label, ...look }, { text: value, ...look }];
  });
  return [...dishRows, ...sumRows];
}

function pages(contents: ReceiptContents): TDocumentDefinitions {
  const { serviceName, title, facts, dishes, outcomes, footnote } = contents;
  const heading: TableCell[] = [
    { text: printable(serviceName), fontSize: 26, bold: true, margin: [16, 14, 0, 8] },
    { text: title, fontSize: 16, bold: true, margin: [0, 21, 16, 0] },
  ];
  const body = billRows(contents);
  const bill: Content = {
    table: { widths: [28, '*', 96], dontBreakRows: true, body },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: (row) => (row <= dishes.length ? 1 : 0),
      hLineColor: colors.hairline,
      paddingLeft: () => 0,
      paddingRight: () => 0,
      paddingTop: () => 8,
      paddingBottom: (row) => (row < dishes.length ? 6 : 0),
    },
  };
  return {
    info: { title, creator: serviceName },
    pageMargins: 48,
    defaultStyle: { fontSize: 10.5, lineHeight: 1.15 },
    content: [
      { table: { widths: ['*', 'auto'], body: [heading] }, layout: 'noBorders', fillColor: colors.brand },
      { columns: facts.map(block), columnGap: 16, margin: [0, 22] },
      body.length > 0 ? bill : [],
      outcomes.map((outcome): Content => ({ stack: block(outcome), marginTop: 16, unbreakable: true })),
      { text: footnote, fontSize: 9, color: colors.body, marginTop: 24 },
    ],
  };
}

/** A browser cannot turn a page into a file. The library and its font are fetched only when someone asks for one. */
export async function sharePdf(fileName: string, contents: ReceiptContents): Promise<void> {
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({
    Roboto: {
      normal: new URL('pdfmake/fonts/Roboto/Roboto-Regular.ttf', import.meta.url).href,
      bold: new URL('pdfmake/fonts/Roboto/Roboto-Medium.ttf', import.meta.url).href,
    },
  });
  await saveFile(fileName, new Uint8Array(await pdfmake.createPdf(pages(contents)).getBuffer()));
}
