import type { PdfDocument } from '../services/PdfExporter';

export type PageSize = Pick<
  PdfDocument,
  'pageWidthPt' | 'pageHeightPt' | 'pageMarginPt'
>;

const A4: PageSize = { pageWidthPt: 595, pageHeightPt: 842, pageMarginPt: 36 };
const LETTER: PageSize = {
  pageWidthPt: 612,
  pageHeightPt: 792,
  pageMarginPt: 36,
};

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function getPageSize(regionCode: string): PageSize {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
