import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { overlayPalettes, type PaletteName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from '../text/AppText';
import { Overlay, type OverlayControlProps } from './Overlay';

export interface DialogProps extends OverlayControlProps, PropsWithChildren {
  title: string;
  message?: string;
  palette?: PaletteName;
}

/** A centered panel. `children` holds its fields and buttons, and mounts anew each time it opens. */
export function Dialog({
  isVisible,
  title,
  message,
  palette = 'default',
  onDismiss,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const { backgroundColor, borderColor, titleColor, messageColor } =
    overlayPalettes[palette];
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="center"
      onDismiss={onDismiss}
    >
      <View
        style={[
          styles.dialog,
          {
            backgroundColor,
            borderColor,
            marginBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          showsVerticalScrollIndicator={palette !== 'sleep'}
          contentContainerStyle={styles.content}
        >
          <AppText
            role="heading"
            variant="section"
            align="center"
            color={titleColor}
          >
            {title}
          </AppText>
          {message ? (
            <AppText align="center" color={messageColor}>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
});
