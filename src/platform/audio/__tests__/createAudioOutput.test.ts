import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { allowLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { createAudioOutput } from '../createAudioOutput';

const MUSIC_PATH = '/music/track.mp3';

function createNode() {
  return {
    onEnded: null,
    connect: jest.fn(),
    disconnect: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
}

function createFixture() {
  const file = {
    duration: 180,
    currentTime: 20,
    pause: jest.fn(),
    seekToTime: jest.fn(),
  };
  const source = createNode();
  const mediaSource = createNode();
  const context = {
    state: 'running',
    currentTime: 0,
    createGain: createNode,
    context: {
      createFileSource: jest.fn().mockReturnValue(file),
      createMediaElementSource: jest.fn(),
    },
  };
  const library = {
    AudioContext: jest.fn().mockReturnValue(context),
    AudioNode: jest.fn().mockReturnValue(mediaSource),
    AudioScheduledSourceNode: jest.fn().mockReturnValue(source),
    GainNode: jest.fn(),
    getAudioDuration: jest.fn(),
  };
  return {
    file,
    source,
    mediaSource,
    context,
    library,
    output: createAudioOutput(library, jest.fn(), fakeLogger),
  };
}

async function openStream() {
  const fixture = createFixture();
  const stream = await fixture.output
    .createContext()
    .openMusicStream(MUSIC_PATH);
  if (!stream) {
    throw new Error(`Expected a stream for ${MUSIC_PATH}, received null`);
  }
  return { ...fixture, stream };
}

describe('a context', () => {
  it('stops running when the native driver does', () => {
    const { context, output } = createFixture();
    const outputContext = output.createContext();
    context.state = 'suspended';

    expect(outputContext.isRunning()).toBe(false);
  });

  it('downmixes with an explicit one-channel gain node', () => {
    const { context, library, output } = createFixture();
    output.createContext().createDownmixNode();

    expect(library.GainNode).toHaveBeenCalledWith(context, {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
  });

  it.each([[null], [undefined], [{ duration: 0 }]])(
    'opens no stream for the file source %j',
    async file => {
      const { context, output } = createFixture();
      context.context.createFileSource.mockReturnValue(file);

      expect(
        await output.createContext().openMusicStream(MUSIC_PATH),
      ).toBeNull();
    },
  );
});

describe('a music stream', () => {
  it('closes without disconnecting the media source, which would bypass the notch', async () => {
    const { stream, file, mediaSource } = await openStream();
    stream.close();

    expect(file.pause).toHaveBeenCalled();
    expect(mediaSource.disconnect).not.toHaveBeenCalled();
  });

  it('does not report a stop as the end of the file', async () => {
    const { stream, source } = await openStream();
    stream.start(jest.fn());
    stream.stop(1);

    expect(source.onEnded).toBeNull();
  });

  it.each([
    [20.1, 100],
    [101, 101],
  ])(
    'after a seek from 20 s to 100 s, maps the file position %f to %f',
    async (filePositionSec, positionSec) => {
      const { stream, file } = await openStream();
      stream.seek(100);
      file.currentTime = filePositionSec;

      expect(stream.getPositionSec()).toBe(positionSec);
    },
  );
});

describe('readMusicDurationSec', () => {
  it.each([
    ['a duration', () => Promise.resolve(180), 180],
    ['a duration of 0', () => Promise.resolve(0), null],
    ['an error', () => Promise.reject(new Error('Invalid file')), null],
  ])('handles %s', async (_name, getAudioDuration, expected) => {
    allowLoggedErrors('music.readDuration');
    const { library, output } = createFixture();
    library.getAudioDuration.mockImplementation(getAudioDuration);

    expect(await output.readMusicDurationSec(MUSIC_PATH)).toBe(expected);
  });
});
