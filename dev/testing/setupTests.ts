import { verifyLoggedErrors } from './loggedErrors';
import { setTimeZone } from './setTimeZone';

setTimeZone('UTC');
afterEach(() => setTimeZone('UTC'));
afterEach(verifyLoggedErrors);
