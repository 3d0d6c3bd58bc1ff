import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DocumentSharing } from '../device';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the page's own `@page` margins. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The receiving app may read a file long after the sheet closes, so each stays until the next export. */
function emptyExportsFolder(): Directory {
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

export const expoSharing: DocumentSharing = {
  async sharePdf(fileName, html) {
    const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = new File(emptyExportsFolder(), fileName);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv(fileName, csv) {
    const file = new File(emptyExportsFolder(), fileName);
    await file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async removeExports() {
    emptyExportsFolder();
  },
};
