import { createAppLifecycle } from '../createAppLifecycle';

function observeLifecycle() {
  const addEventListener = jest.fn();
  const listener = jest.fn();
  createAppLifecycle({
    currentState: 'active',
    addEventListener,
  }).addChangeListener(listener);
  return { listener, emitStatus: addEventListener.mock.calls[0][1] };
}

it('reports leaving and returning once each', () => {
  const { listener, emitStatus } = observeLifecycle();

  emitStatus('inactive');
  emitStatus('background');
  emitStatus('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing while a system sheet covers the app', () => {
  const { listener, emitStatus } = observeLifecycle();

  emitStatus('inactive');
  emitStatus('active');

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('with the status %s has isActive %p', (currentState, expected) => {
  const lifecycle = createAppLifecycle({
    currentState,
    addEventListener: jest.fn(),
  });

  expect(lifecycle.isActive()).toBe(expected);
});
