import { screen } from '@testing-library/react-native';
import {
  pressButton,
  selectRadio,
  typeText,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { ExportReportSheet } from '../ExportReportSheet';

const QUESTION = 'Would a hearing aid help?';

async function addQuestion(questionNumber: number) {
  await pressButton('Add a question for the visit');
  await typeText(`Question ${questionNumber}`, QUESTION);
}

describe('the PDF export', () => {
  function openExportSheet() {
    return renderComponent(
      <ExportReportSheet isVisible onDismiss={() => {}} />,
      {
        scenario: 'newSubscriber',
      },
    );
  }

  it('uses the chosen language for the report only', async () => {
    const { services, i18n } = await openExportSheet();

    await selectRadio('Français');
    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments[0]?.html).toContain(
      'lang="fr"',
    );
    expect(i18n.language).toBe('en-US');
  });

  it('covers the chosen period', async () => {
    const { services } = await openExportSheet();

    await selectRadio('90 days');
    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments[0]?.html).toContain(
      'Oct 11, 2026 to Jan 8, 2027',
    );
  });

  it('prints a question for the visit', async () => {
    const { services } = await openExportSheet();
    await addQuestion(1);

    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments[0]?.html).toContain(QUESTION);
  });

  it('stores a question as it is typed', async () => {
    const { store } = await openExportSheet();

    await addQuestion(1);

    expect(store.getState().visitQuestions).toEqual([QUESTION]);
  });

  it('offers no fourth question', async () => {
    await openExportSheet();

    for (const questionNumber of [1, 2, 3]) {
      await addQuestion(questionNumber);
    }

    expect(screen.queryByText('Add a question for the visit')).toBeNull();
  });

  it('shows progress until the PDF is ready', async () => {
    const { services } = await openExportSheet();
    services.pdfExporter.sharePdf = () => new Promise(() => {});

    await pressButton('Share PDF');

    expect(
      screen.getByRole('button', { name: 'Creating the PDF…' }),
    ).toBeDisabled();
  });

  it('reports a failure', async () => {
    expectLoggedErrors('report.export');
    const { services } = await openExportSheet();
    services.pdfExporter.shouldFail = true;

    await pressButton('Share PDF');

    expect(screen.getByText(/^The PDF couldn’t be created/)).toBeOnTheScreen();
  });

  it('shares the PDF on a retry', async () => {
    expectLoggedErrors('report.export');
    const { services } = await openExportSheet();
    services.pdfExporter.shouldFail = true;
    await pressButton('Share PDF');

    services.pdfExporter.shouldFail = false;
    await pressButton('Try again');

    expect(services.pdfExporter.sharedDocuments).toHaveLength(1);
  });
});
