import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type BlurEvent,
  type FocusEvent,
  StyleSheet,
  type TextInputProps,
  View,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsRtl } from '../../hooks/useLocale';
import { usePalette, usePaletteColor } from '../../hooks/usePalette';
import { useTextStyle } from '../../hooks/useTextStyle';
import { colors, sleepColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { Icon, type IconName } from '../icons/Icon';
import { FieldRevealContext } from '../layout/useFieldReveal';
import { AppText } from '../text/AppText';

const MULTILINE_MIN_HEIGHT = 112;
const MULTILINE_MAX_HEIGHT = 220;

const FIELD_COLORS = {
  default: {
    textColor: colors.textPrimary,
    placeholderTextColor: colors.textSecondary,
    outlineColor: colors.track,
    activeOutlineColor: colors.accent,
  },
  sleep: {
    textColor: sleepColors.textPrimary,
    placeholderTextColor: sleepColors.textSecondary,
    outlineColor: sleepColors.outline,
    activeOutlineColor: sleepColors.textPrimary,
  },
};

type InputProps = Pick<
  TextInputProps,
  | 'autoFocus'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'onBlur'
  | 'onFocus'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'selectTextOnFocus'
>;

interface TextFieldProps extends InputProps {
  label: string;
  /** Set it when the label is already on screen, as a question. */
  isLabelHidden?: boolean;
  /** A multiline field starts one line high and grows with its text. */
  isCompact?: boolean;
  /** Shown before the text. */
  icon?: IconName;
  value: string;
  errorMessage?: string | null;
  onChangeText(text: string): void;
}

/** A labeled input. It shows a character counter when it has a `maxLength`. */
export function TextField({
  label,
  isLabelHidden = false,
  isCompact = false,
  icon,
  errorMessage = null,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const textStyle = useTextStyle();
  // Unlike Text, a native input does not swap `left` and `right` in a right-to-left layout.
  const textAlign = useIsRtl() ? 'right' : 'left';
  const { maxLength, multiline, value } = inputProps;
  const { maxFieldHeight, revealField } = useContext(FieldRevealContext);
  const backgroundColor = usePaletteColor(colors.surface, 'background');
  const fieldColors = FIELD_COLORS[usePalette()];
  const inputFrameRef = useRef<View>(null);
  const isFocusedRef = useRef(false);
  const maxHeight = Math.min(MULTILINE_MAX_HEIGHT, maxFieldHeight);
  const minHeight = Math.min(
    isCompact ? sizes.thumbnail : MULTILINE_MIN_HEIGHT,
    maxHeight,
  );
  useAnnouncement(errorMessage);

  function revealIfFocused() {
    if (isFocusedRef.current) {
      revealField(inputFrameRef.current);
    }
  }

  function handleFocus(event: FocusEvent) {
    isFocusedRef.current = true;
    revealIfFocused();
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent) {
    isFocusedRef.current = false;
    revealField(null);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View ref={inputFrameRef} onLayout={revealIfFocused}>
        <TextInput
          {...inputProps}
          {...fieldColors}
          mode="outlined"
          accessibilityLabel={label}
          error={errorMessage !== null}
          keyboardAppearance="dark"
          allowFontScaling={false}
          style={{ backgroundColor, textAlign }}
          outlineStyle={styles.outline}
          contentStyle={[
            textStyle,
            multiline
              ? [styles.multilineContent, { minHeight, maxHeight }]
              : styles.singleLineContent,
            icon && styles.contentAfterIcon,
          ]}
          onBlur={handleBlur}
          onFocus={handleFocus}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.textSecondary} />
          </View>
        )}
      </View>
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color={colors.error}>
          {errorMessage}
        </AppText>
      )}
      {maxLength !== undefined && (
        <AppText
          variant="caption"
          color={colors.textSecondary}
          style={styles.counter}
        >
          {t('common.characterCount', { length: value.length, maxLength })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  contentAfterIcon: { marginStart: spacing.xxl },
  outline: { borderRadius: radii.field },
  // Paper's fixed height would clip large text.
  singleLineContent: { height: 'auto' },
  multilineContent: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  counter: { alignSelf: 'flex-end' },
});
