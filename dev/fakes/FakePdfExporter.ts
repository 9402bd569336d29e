import type { PdfDocument, PdfExporter } from '../../src/services/PdfExporter';

export class FakePdfExporter implements PdfExporter {
  shouldFail = false;
  readonly sharedDocuments: PdfDocument[] = [];

  async sharePdf(document: PdfDocument) {
    if (this.shouldFail) {
      throw new Error(`Failed to print "${document.fileName}"`);
    }
    this.sharedDocuments.push(document);
  }
}
