import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileNameFor } from '../files/file-name';

export type Printout = { title: string; html: string };

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the page's own margins. */
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** The share sheet offers printing, mailing and saving the PDF alike. */
export async function sendToPrinter({ title, html }: Printout) {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  // The library names the file with a random id, which is what an examiner would get in the mail.
  const named = new File(Paths.cache, fileNameFor(title, 'pdf'));
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', dialogTitle: title });
}
