import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { overlayPalettes } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { ScrollFrame } from '../layout/ScrollFrame';
import { AppText } from '../text/AppText';
import {
  MAX_OVERLAY_TITLE_SCALE,
  Overlay,
  type OverlayControlProps,
} from './Overlay';

export interface DialogProps extends OverlayControlProps, PropsWithChildren {
  title: string;
  message?: string;
  /** The buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
}

/** A centered panel. `children` mounts anew each time it opens. */
export function Dialog({
  isVisible,
  title,
  message,
  footer,
  onDismiss,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const { backgroundColor, borderColor, titleColor, messageColor } =
    overlayPalettes[usePalette()];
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
        <ScrollFrame
          isContentSized
          footer={footer ? <View style={styles.footer}>{footer}</View> : null}
          fadeColor={backgroundColor}
          arrowColor={messageColor}
          contentStyle={[
            styles.content,
            footer ? styles.contentAboveFooter : null,
          ]}
        >
          <AppText
            role="heading"
            variant="section"
            align="center"
            color={titleColor}
            maxScale={MAX_OVERLAY_TITLE_SCALE}
          >
            {title}
          </AppText>
          {message ? (
            <AppText align="center" color={messageColor}>
              {message}
            </AppText>
          ) : null}
          {children}
        </ScrollFrame>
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
  contentAboveFooter: { paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
