import {
  createNoiseSource,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';

describe('a change of balance', () => {
  it('builds no second graph', async () => {
    const { playback, audioOutput } = await startPlayback();
    const nodeCount = audioOutput.countConnectedNodes();

    playback.updateSource(createNoiseSource({ balance: 1 }));

    expect(audioOutput.countConnectedNodes()).toBe(nodeCount);
  });

  it('mutes the far ear within 0.2 s', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback();

    playback.updateSource(createNoiseSource({ balance: 1 }));
    await audioOutput.advanceTime(0.2);

    expect(getRelativeGain()).toBeCloseTo(0.5, 2);
  });
});

it('a rise from volume 0 takes a second', async () => {
  const { playback, audioOutput, getRelativeGain } = await startPlayback();
  playback.updateSource(createNoiseSource({ volume: 0 }));
  await audioOutput.advanceTime(1);

  playback.updateSource(createNoiseSource());
  await audioOutput.advanceTime(1);

  expect(getRelativeGain()).toBeCloseTo(0.95, 2);
});
