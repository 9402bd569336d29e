import { createRoot } from 'react-dom/client';
import { systemClock } from '../../src/platform/systemClock';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';
import { parsePreviewOptions } from './previewOptions';
import { PreviewPhone } from './PreviewPhone';
import { registerFonts } from './registerFonts';

const options = parsePreviewOptions(window.location.search);
const services = createBrowserServices(options, systemClock, startApp);
const root = createRoot(document.getElementById('root')!);
let launchCount = 0;

/** A new `services` object and key make the app launch from storage, as a new process would. */
function startApp() {
  launchCount += 1;
  root.render(<PreviewPhone key={launchCount} services={{ ...services }} />);
}

registerFonts();
if (options.fontScale) {
  emulateFontScale(options.fontScale);
}
startApp();
