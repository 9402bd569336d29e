import { openMoreItem, pressButton } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

// e2e/report.spec.ts prints the same report and reads the text of the PDF.
describe('acceptance check 12: PDF with an empty journal', () => {
  it.each([
    ['the “no entries” section', 'The journal has no entries for this period.'],
    [
      'the disclaimer',
      'not a medical device. It does not diagnose, treat or cure.',
    ],
  ])('shares a report that contains %s', async (_, expectedText) => {
    const { services } = await renderApp({ scenario: 'newSubscriber' });
    await openMoreItem('Insights');

    await pressButton('Export PDF');
    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments).toMatchObject([
      {
        fileName: 'sotto-report-2027-01-08.pdf',
        html: expect.stringContaining(expectedText),
      },
    ]);
  });
});
