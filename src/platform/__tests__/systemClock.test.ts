import { systemClock } from '../systemClock';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T23:58:45.000Z') });
});
afterEach(() => {
  jest.useRealTimers();
});

it('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  systemClock.addTickListener(() =>
    tickTimes.push(systemClock.getNow().toISOString()),
  );

  jest.advanceTimersByTime(100_000);

  expect(tickTimes).toEqual([
    '2027-01-08T23:59:00.000Z',
    '2027-01-09T00:00:00.000Z',
  ]);
});

it('stops ticking when a listener unsubscribes during its tick', () => {
  const listener = jest.fn();
  listener.mockImplementation(systemClock.addTickListener(listener));

  jest.advanceTimersByTime(300_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
