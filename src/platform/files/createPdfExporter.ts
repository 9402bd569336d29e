import type { generatePDF } from 'react-native-html-to-pdf';
import type { FileService } from '../../services/FileService';
import { createErrorHandler, type Logger } from '../../services/Logger';
import type { PdfDocument, PdfExporter } from '../../services/PdfExporter';
import { withTimeout } from '../../utils/withTimeout';
import { deleteIfExists, prepareDestination } from './fileOperations';
import type { FileSystem } from './FileSystem';

/** iOS never settles a conversion whose page fails to load. */
const CONVERSION_TIMEOUT_MS = 30_000;
const PAGE_COLOR = '#FFFFFF';

interface PdfDependencies {
  convertHtml: typeof generatePDF;
  fileSystem: FileSystem;
  files: Pick<FileService, 'getPath' | 'shareFile'>;
  logger: Logger;
}

export function createPdfExporter({
  convertHtml,
  fileSystem,
  files,
  logger,
}: PdfDependencies): PdfExporter {
  // The native module holds a single promise, which a second call would replace.
  let isConverting = false;

  async function waitForConversion(conversion: ReturnType<typeof generatePDF>) {
    try {
      return await withTimeout(conversion, CONVERSION_TIMEOUT_MS);
    } catch (error) {
      // A late result could otherwise outlive "Delete all data".
      conversion
        .then(({ filePath }) => deleteIfExists(fileSystem, filePath))
        .catch(createErrorHandler(logger, 'report.discardConversion'));
      throw error;
    }
  }

  async function printToTemporaryFile(pdf: PdfDocument): Promise<string> {
    if (isConverting) {
      throw new Error(
        `Cannot print "${pdf.fileName}": a conversion is already in progress`,
      );
    }
    isConverting = true;
    try {
      const conversion = convertHtml({
        html: pdf.html,
        width: pdf.pageWidthPt,
        height: pdf.pageHeightPt,
        padding: pdf.pageMarginPt,
        bgColor: PAGE_COLOR,
      });
      return (await waitForConversion(conversion)).filePath;
    } finally {
      isConverting = false;
    }
  }

  return {
    async sharePdf(pdf) {
      const path = files.getPath('transfer', pdf.fileName);
      await prepareDestination(fileSystem, path);
      await fileSystem.moveFile(await printToTemporaryFile(pdf), path);
      await files.shareFile(path, 'application/pdf');
    },
  };
}
