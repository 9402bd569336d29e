import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaletteName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Button } from '../controls/Button';

export interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  palette?: PaletteName;
  onConfirm(): void;
  onDismiss(): void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  palette,
  onConfirm,
  onDismiss,
}: DialogButtonsProps) {
  const { t } = useTranslation();
  const confirmVariant = isDestructive ? 'destructive' : 'primary';
  const isSleepPalette = palette === 'sleep';
  return (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={isSleepPalette ? 'sleep' : confirmVariant}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant={isSleepPalette ? 'sleep' : 'secondary'}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
