import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components/feedback/Spinner';
import { DisclosureIcon } from '../../components/icons/DisclosureIcon';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { AppText } from '../../components/text/AppText';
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
  const { isPremium, requirePremium } = usePremiumGate();
  const { canExport, isExporting, startExport } = useExportBackup();
  const restoreFlow = useRestoreBackup();
  const lastBackupAt = useAppData(data => data.lastBackupAt);
  const journal = useAppData(data => data.journal);

  const backupStatus =
    lastBackupAt === null
      ? t('data.backup.never')
      : t('data.backup.lastDate', {
          date: formatDate(toLocalDate(new Date(lastBackupAt)), 'medium'),
        });

  return (
    <View style={styles.container}>
      <SettingsGroup title={t('data.title')}>
        <SettingsRow
          icon="download-outline"
          label={t('data.backup.action')}
          description={canExport ? backupStatus : undefined}
          trailing={
            isExporting ? <Spinner /> : <DisclosureIcon isLocked={!canExport} />
          }
          onPress={() =>
            canExport ? startExport() : requirePremium(startExport)
          }
        />
        <SettingsRow
          icon="refresh-outline"
          label={t('data.restore.action')}
          isLocked={!isPremium}
          onPress={() => requirePremium(restoreFlow.chooseFile)}
        />
      </SettingsGroup>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        style={styles.footnote}
      >
        {t('data.footnote')}
      </AppText>
      <RestoreDialog
        hasExistingData
        flow={restoreFlow}
        existingJournal={journal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
