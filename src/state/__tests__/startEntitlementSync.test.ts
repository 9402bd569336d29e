import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { flushMicrotasks } from '../../../dev/fakes/flushMicrotasks';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { startEntitlementSync } from '../startEntitlementSync';

function endSubscription({ billing }: FakeServices) {
  billing.entitlement = { ...billing.entitlement, premium: false };
}

async function startSubscriberSync() {
  const context = createTestContext({ scenario: 'newSubscriber' });
  startEntitlementSync(context);
  context.services.network.setIsConnected(true);
  await flushMicrotasks();
  return context;
}

describe('startEntitlementSync', () => {
  it('rechecks at launch', async () => {
    const context = createTestContext({ scenario: 'newSubscriber' });
    endSubscription(context.services);
    startEntitlementSync(context);
    await flushMicrotasks();

    expect(context.store.getState().entitlement.premium).toBe(false);
  });

  it.each<[string, (services: FakeServices) => void]>([
    ['foreground', ({ appLifecycle }) => appLifecycle.setIsInForeground(true)],
    ['a store transaction', ({ billing }) => billing.revokeSubscription()],
    [
      'reconnection',
      ({ network }) => {
        network.setIsConnected(false);
        network.setIsConnected(true);
      },
    ],
  ])('rechecks on %s', async (_name, emitEvent) => {
    const { services, store } = await startSubscriberSync();
    endSubscription(services);
    emitEvent(services);
    await flushMicrotasks();

    expect(store.getState().entitlement.premium).toBe(false);
  });

  it.each<[string, (services: FakeServices) => void]>([
    ['background', ({ appLifecycle }) => appLifecycle.setIsInForeground(false)],
    [
      'a change within a connection',
      ({ network }) => network.setIsConnected(true),
    ],
  ])('does not recheck on %s', async (_name, emitEvent) => {
    const { services, store } = await startSubscriberSync();
    endSubscription(services);
    emitEvent(services);
    await flushMicrotasks();

    expect(store.getState().entitlement.premium).toBe(true);
  });
});
