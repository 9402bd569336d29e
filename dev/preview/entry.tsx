import { createRoot } from 'react-dom/client';
import { AppLauncher } from '../../src/AppLauncher';
import { systemClock } from '../../src/platform/systemClock';
import { createBrowserServices } from './createBrowserServices';
import { parsePreviewOptions } from './previewOptions';
import { emulateFontScale, PreviewPhone } from './PreviewPhone';
import { registerFonts } from './registerFonts';

const options = parsePreviewOptions(window.location.search);
const services = createBrowserServices(options, systemClock, startApp);
const root = createRoot(document.getElementById('root')!);
let launchCount = 0;

/** A new launcher and key make the app launch from storage, as a new process would. */
function startApp() {
  launchCount += 1;
  root.render(
    <PreviewPhone key={launchCount} launcher={new AppLauncher(services)} />,
  );
}

registerFonts();
if (options.fontScale) {
  emulateFontScale(options.fontScale);
}
startApp();
