import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { BackButton, type BackButtonProps } from './BackButton';
import { Row } from './Row';

/** The title shares its row with up to two buttons. */
export const MAX_HEADER_TEXT_SCALE = 1.4;

interface ScreenHeaderProps extends BackButtonProps {
  title?: string;
  /** Takes the place of the title. */
  center?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a stacked screen. */
export function ScreenHeader({
  title,
  center,
  trailing,
  ...backButtonProps
}: ScreenHeaderProps) {
  return (
    <Row style={styles.header}>
      <BackButton {...backButtonProps} />
      <View style={styles.center}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxScale={MAX_HEADER_TEXT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          center
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  center: { flex: 1 },
  trailing: { alignItems: 'flex-end', minWidth: sizes.touchTarget },
});
