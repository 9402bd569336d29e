import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { spacing } from '../../theme/layout';
import { DisclosureIcon } from '../icons/DisclosureIcon';
import { PressableCard } from '../layout/Card';
import { Row } from '../layout/Row';
import { RowText, type RowTextProps } from './RowText';

interface LinkRowProps extends RowTextProps {
  /** A decorative thumbnail or icon. Large text takes its space. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isActive?: boolean;
  isLocked?: boolean;
  onPress(): void;
}

/** A card that is one button. */
export function LinkRow({
  leading,
  trailing,
  isActive,
  isLocked,
  onPress,
  ...textProps
}: LinkRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableCard
      role="button"
      isActive={isActive}
      style={styles.card}
      onPress={onPress}
    >
      <Row>
        {!isLargeText && leading}
        <RowText {...textProps} />
        {trailing ?? <DisclosureIcon isLocked={isLocked} />}
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
