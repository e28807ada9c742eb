import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sendToPrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the latest printout under its title', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const pdf = new File(Paths.cache, '5F0C2A54.pdf');
    pdf.write(html);
    return pdf;
  });
  for (const html of ['first', 'second']) await sendToPrinter({ title: 'Logbook of Kira', html });

  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, await shared.text()]).toEqual(['Logbook-of-Kira.pdf', 'second']);
});
