import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type { ToastAction } from '../../hooks/showToast';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { Button } from '../controls/Button';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

function renderToast({
  type,
  text1,
  isVisible,
  props,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const { action } = props;
  const isError = type === 'error';
  return (
    <Row aria-hidden={!isVisible} gap={spacing.sm} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? colors.error : colors.success}
      />
      <AppText variant="label" style={styles.message}>
        {text1}
      </AppText>
      {action && isVisible && (
        <Button
          variant="text"
          label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Displays the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    pointerEvents: 'box-none',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.track,
    backgroundColor: colors.surfaceElevated,
  },
  message: { flexShrink: 1, pointerEvents: 'none' },
  action: { marginVertical: -spacing.md, marginStart: spacing.xs },
});
