import { FakeFileSystem } from '../../../../dev/fakes/FakeFileSystem';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { createPdfExporter } from '../createPdfExporter';

const PDF = {
  html: '<p>Report</p>',
  fileName: 'report.pdf',
  pageWidthPt: 595,
  pageHeightPt: 842,
  pageMarginPt: 36,
};
const UNSETTLED_PROMISE = new Promise(() => {});

function createFixture() {
  const fileSystem = new FakeFileSystem();
  const convertHtml = jest.fn().mockImplementation(async () => {
    fileSystem.addFile('/tmp/PDF_1.pdf', '%PDF');
    return { filePath: '/tmp/PDF_1.pdf' };
  });
  const files = {
    getPath: (directory: string, fileName: string) =>
      `/Caches/${directory}/${fileName}`,
    shareFile: jest.fn(),
  };
  const exporter = createPdfExporter({
    convertHtml,
    fileSystem,
    files,
    logger: fakeLogger,
  });
  return { exporter, convertHtml, fileSystem, files };
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

it('shares the PDF under its file name', async () => {
  const { exporter, files } = createFixture();

  await exporter.sharePdf(PDF);

  expect(files.shareFile).toHaveBeenCalledWith(
    '/Caches/transfer/report.pdf',
    'application/pdf',
  );
});

it('leaves one file after two exports', async () => {
  const { exporter, fileSystem } = createFixture();

  await exporter.sharePdf(PDF);
  await exporter.sharePdf(PDF);

  expect(fileSystem.textsByPath).toEqual({
    '/Caches/transfer/report.pdf': '%PDF',
  });
});

it('rejects a conversion that does not settle within 30 s', async () => {
  const { exporter, convertHtml } = createFixture();
  convertHtml.mockReturnValue(UNSETTLED_PROMISE);
  const onRejected = jest.fn();

  exporter.sharePdf(PDF).catch(onRejected);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(onRejected).toHaveBeenCalledWith(
    new Error('Timed out after 30000 ms'),
  );
});

it('deletes the file of a conversion that finishes after the timeout', async () => {
  const { exporter, convertHtml, fileSystem } = createFixture();
  fileSystem.addFile('/tmp/PDF_1.pdf', '%PDF');
  convertHtml.mockReturnValue(
    new Promise(resolve =>
      setTimeout(() => resolve({ filePath: '/tmp/PDF_1.pdf' }), 40_000),
    ),
  );

  exporter.sharePdf(PDF).catch(jest.fn());
  await jest.advanceTimersByTimeAsync(40_000);

  expect(fileSystem.textsByPath).toEqual({});
});

it('rejects a second export during a conversion', async () => {
  const { exporter, convertHtml } = createFixture();
  convertHtml.mockReturnValue(UNSETTLED_PROMISE);

  await expect(
    Promise.race([exporter.sharePdf(PDF), exporter.sharePdf(PDF)]),
  ).rejects.toThrow('already in progress');
});

it('exports again after a failed conversion', async () => {
  expectLoggedErrors('report.discardConversion');
  const { exporter, convertHtml } = createFixture();
  convertHtml.mockRejectedValueOnce(new Error('WEBVIEW_ERROR'));
  await expect(exporter.sharePdf(PDF)).rejects.toThrow('WEBVIEW_ERROR');

  await expect(exporter.sharePdf(PDF)).resolves.toBeUndefined();
});
