import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { DocumentSharing } from '../device';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the page's own `@page` margins. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');
let isSharing = false;

async function removeExports(): Promise<void> {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

async function share(fileName: string, type: SharingOptions, fill: (file: File) => unknown): Promise<void> {
  // A double tap would delete the file under the open sheet, and Android refuses a second sheet.
  if (isSharing) return;
  isSharing = true;
  try {
    // The receiving app may read a file long after the sheet closes, so each stays until the next export.
    await removeExports();
    exportsFolder().create({ intermediates: true });
    const file = new File(exportsFolder(), fileName);
    await fill(file);
    await shareAsync(file.uri, type);
  } finally {
    isSharing = false;
  }
}

export const expoSharing: DocumentSharing = {
  sharePdf: (fileName, html) =>
    share(fileName, PDF, async (file) => {
      const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
      await new File(printed.uri).move(file);
    }),
  shareCsv: (fileName, csv) => share(fileName, CSV, (file) => file.write(csv)),
  removeExports,
};
