import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { Button } from '../controls/Button';

export interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Emphasizes the cancel button, where confirming carries a risk. */
  isCancelPreferred?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isCancelPreferred = false,
  isConfirmDisabled,
  onConfirm,
  onDismiss,
}: DialogButtonsProps) {
  const { t } = useTranslation();
  const confirmVariant = isCancelPreferred ? 'secondary' : 'primary';
  return (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : confirmVariant}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant={isCancelPreferred ? 'primary' : 'secondary'}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
