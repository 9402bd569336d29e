import { colors } from '../../theme/colors';
import { Icon } from './Icon';
import { LockIcon } from './LockIcon';

const ICON_SIZE = 20;

/** Ends a row that opens something: a chevron, or a lock if it opens the Paywall. */
export function DisclosureIcon({ isLocked = false }: { isLocked?: boolean }) {
  return isLocked ? (
    <LockIcon size={ICON_SIZE} />
  ) : (
    <Icon
      name="chevron-forward"
      size={ICON_SIZE}
      color={colors.textSecondary}
    />
  );
}
