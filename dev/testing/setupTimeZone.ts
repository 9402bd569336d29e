import { setTimeZone } from './setTimeZone';

setTimeZone('UTC');
afterEach(() => setTimeZone('UTC'));
