import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { AppText } from '../../components/text/AppText';
import { LANGUAGE_CODES, LANGUAGES } from '../../domain/language';
import { showToast } from '../../hooks/showToast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useLocale';
import { exportReport } from '../../state/reportActions';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

const BUTTON_LABEL_KEYS = {
  idle: 'insights.export.share',
  exporting: 'insights.export.creating',
  failed: 'common.retry',
} as const;
type ExportStatus = keyof typeof BUTTON_LABEL_KEYS;

export function ExportReportSheet({
  isVisible,
  onDismiss,
}: OverlayControlProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const [status, setStatus] = useState<ExportStatus>('idle');
  const isExporting = status === 'exporting';
  useAnnouncement(isExporting ? t('insights.export.creating') : null);

  const { startAction: runExportReport } = useAsyncAction(exportReport, {
    operation: 'report.export',
    onSuccess(outcome) {
      setStatus('idle');
      if (outcome === 'shared') {
        onDismiss();
      }
    },
    onError() {
      setStatus('failed');
      // A toast is also seen when the sheet was closed during the export.
      showToast(t('insights.export.failed'), 'error');
    },
  });

  function shareReport() {
    setStatus('exporting');
    runExportReport(language);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('insights.export.title')}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t(BUTTON_LABEL_KEYS[status])}
            isLoading={isExporting}
            onPress={shareReport}
          />
          <Button
            variant="text"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </>
      }
      onDismiss={onDismiss}
    >
      <AppText align="center" color={colors.textBody}>
        {t('insights.export.description')}
      </AppText>
      <View>
        <AppText aria-hidden variant="label">
          {t('insights.export.language')}
        </AppText>
        <View
          role="radiogroup"
          aria-label={t('insights.export.language')}
          style={styles.languages}
        >
          {LANGUAGE_CODES.map(code => (
            <View key={code} style={styles.language}>
              <Chip
                role="radio"
                label={LANGUAGES[code].nativeName}
                language={code}
                isSelected={code === language}
                onPress={() => setLanguage(code)}
              />
            </View>
          ))}
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  language: { flexGrow: 1, minWidth: '30%' },
  languages: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
