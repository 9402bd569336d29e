import { createSystemLogger } from '../createSystemLogger';

function getLoggedText(error: unknown): string {
  const output = { error: jest.fn() };
  createSystemLogger(output).logError('playback.start', error);
  return output.error.mock.lastCall[0];
}

it('logs the operation, the message and the stack', () => {
  expect(getLoggedText(new TypeError('gain is undefined'))).toMatch(
    /^\[Sotto\] playback\.start TypeError: gain is undefined\n\s+at /,
  );
});

it('omits the text that a JSON syntax error quotes', () => {
  const error = new SyntaxError('"private\n at night" is not valid JSON');

  expect(getLoggedText(error)).not.toMatch(/private|night/);
});

it('omits the contents of a thrown value that is not an Error', () => {
  expect(getLoggedText({ note: 'private' })).not.toContain('private');
});
