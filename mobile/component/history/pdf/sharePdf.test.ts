import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf } from './sharePdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a phone prints every part of a receipt as text, and shares it under its own name', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  const text = '<i>Şiş';
  const block = { label: text, lines: [text] };
  await sharePdf('fis-K7M4.pdf', {
    ...{ serviceName: text, title: 'Fiş', footnote: text, facts: [block], outcomes: [block] },
    dishes: [{ qty: '1 ×', name: text, details: text, amount: '₺5', struck: false }],
    amounts: [{ label: text, value: '₺5' }],
  });
  const [{ html = '' } = {}] = jest.mocked(printToFileAsync).mock.calls[0]!;
  expect(html.match(/&#60;i&#62;Şiş/g)).toHaveLength(9);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/fis-K7M4\.pdf$/));
  expect(printed.exists).toBe(false);
});
