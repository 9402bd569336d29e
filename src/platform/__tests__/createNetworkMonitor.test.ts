import { createNetworkMonitor } from '../createNetworkMonitor';

function createFakeNetInfo() {
  return {
    configure: jest.fn(),
    fetch: jest.fn(),
    addEventListener: jest.fn(),
  };
}

it('disables the reachability request', () => {
  const netInfo = createFakeNetInfo();

  createNetworkMonitor(netInfo);

  const [configuration] = netInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('reports isConnected %p as %p', async (isConnected, expected) => {
  const netInfo = createFakeNetInfo();
  netInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createNetworkMonitor(netInfo).isConnected()).toBe(expected);
});
