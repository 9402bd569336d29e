export interface PdfDocument {
  html: string;
  fileName: string;
  pageWidthPt: number;
  pageHeightPt: number;
  /** For iOS, which ignores the `@page` margin of `html`. */
  pageMarginPt: number;
}

export interface PdfExporter {
  /** Prints `document` to the `transfer` directory and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}
