import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsRtl } from '../../hooks/useLocale';
import { useTextStyle } from '../../hooks/useTextStyle';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { AppText } from '../text/AppText';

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
  value: string;
  errorMessage?: string | null;
  onChangeText(text: string): void;
}

/** A labeled input. It shows a character counter when it has a `maxLength`. */
export function TextField({
  label,
  isLabelHidden = false,
  isCompact = false,
  errorMessage = null,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const textStyle = useTextStyle();
  // Unlike Text, a native input does not swap `left` and `right` in a right-to-left layout.
  const textAlign = useIsRtl() ? 'right' : 'left';
  const { maxLength, multiline, value } = inputProps;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <TextInput
        {...inputProps}
        mode="outlined"
        accessibilityLabel={label}
        error={errorMessage !== null}
        keyboardAppearance="dark"
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, { textAlign }]}
        outlineStyle={styles.outline}
        contentStyle={[
          textStyle,
          multiline ? styles.multilineContent : styles.singleLineContent,
          isCompact && styles.compactContent,
        ]}
      />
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
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: radii.field },
  // Paper's fixed height would clip large text.
  singleLineContent: { height: 'auto' },
  multilineContent: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  compactContent: { minHeight: sizes.thumbnail },
  counter: { alignSelf: 'flex-end' },
});
