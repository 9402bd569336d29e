import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { spacing } from '../../theme/layout';
import { useRemoveAllDialog } from './useRemoveAllDialog';

export function RemoveAllButton() {
  const { t } = useTranslation();
  const { dialogProps, isPending, openDialog } = useRemoveAllDialog();
  return (
    <>
      <Button
        variant="text"
        label={t('music.remove.all')}
        isLoading={isPending}
        style={styles.button}
        onPress={openDialog}
      />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
