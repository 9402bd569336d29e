import type { EarGains } from '../../domain/hearing/earGains';
import type { EarSelection } from '../../domain/hearing/tone';
import type { AudioNode } from '../../services/AudioNodeFactory';
import type { GraphBuilder } from '../GraphBuilder';

/**
 * Sends `monoInput` to the selected ears at their `earGains`. The native engine
 * has no channel merger, so this solves the equal-power pan law for both gains.
 */
export function addEarBalance(
  builder: GraphBuilder,
  monoInput: AudioNode,
  ear: EarSelection,
  earGains: EarGains,
): AudioNode {
  const leftGain = ear === 'right' ? 0 : earGains.left;
  const rightGain = ear === 'left' ? 0 : earGains.right;
  const pan = Math.atan2(rightGain, leftGain) / (Math.PI / 4) - 1;
  const scaled = builder.addGain([monoInput], Math.hypot(leftGain, rightGain));
  return builder.addPanner(scaled, pan);
}
