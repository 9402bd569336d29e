import type { PdfExporter } from '../../src/services/PdfExporter';

/** Opens the report's HTML in a new tab, where the browser can print it. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html }) {
    window.open(
      URL.createObjectURL(
        new Blob([html], { type: 'text/html;charset=utf-8' }),
      ),
    );
  },
};
