import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { AppText } from '../../components/text/AppText';
import { hasBackupAccess } from '../../domain/entitlement';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { toLocalDate } from '../../utils/localDate';
import { RestoreDialog } from './RestoreDialog';
import { useExportBackup } from './useExportBackup';
import { useRestoreBackup } from './useRestoreBackup';

export function DataSettingsGroup() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requirePremium } = usePremiumGate();
  const hasAccess = useAppData(data => hasBackupAccess(data.entitlement));
  const { errorMessage, isExporting, startExport } = useExportBackup();
  const restoreFlow = useRestoreBackup();
  const lastBackupAt = useAppData(data => data.lastBackupAt);

  const backupStatus =
    lastBackupAt === null
      ? t('data.backup.never')
      : t('data.backup.lastDate', {
          date: formatDate(toLocalDate(new Date(lastBackupAt)), 'medium'),
        });

  function requireAccess(action: () => void) {
    if (hasAccess) {
      action();
    } else {
      requirePremium(action);
    }
  }

  return (
    <View style={styles.container}>
      <SettingsGroup title={t('data.title')}>
        <SettingsRow
          icon="download-outline"
          label={t('data.backup.action')}
          description={hasAccess ? backupStatus : undefined}
          trailing={
            isExporting ? <Spinner /> : <DisclosureIcon isLocked={!hasAccess} />
          }
          onPress={() => requireAccess(startExport)}
        />
        <SettingsRow
          icon="refresh-outline"
          label={t('data.restore.action')}
          isLocked={!hasAccess}
          onPress={() => requireAccess(restoreFlow.chooseFile)}
        />
      </SettingsGroup>
      {errorMessage !== null && (
        <Notice variant="error" message={errorMessage} />
      )}
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.footnote}
      >
        {t('data.footnote')}
      </AppText>
      <RestoreDialog hasExistingData flow={restoreFlow} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
