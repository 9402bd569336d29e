import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Notice } from '../../components/feedback/Notice';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { AppText } from '../../components/text/AppText';
import { DEFAULT_PERIOD } from '../../domain/insights/periodSummary';
import { LANGUAGE_CODES, LANGUAGES } from '../../domain/language';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useLocale';
import { exportReport, saveVisitQuestions } from '../../state/reportActions';
import { colors } from '../../theme/colors';
import { PeriodControl } from './PeriodControl';
import { VisitQuestionFields } from './VisitQuestionFields';

const BUTTON_LABEL_KEYS = {
  idle: 'insights.export.share',
  exporting: 'insights.export.creating',
  failed: 'common.retry',
} as const;
type ExportStatus = keyof typeof BUTTON_LABEL_KEYS;

/** While the sheet is closed, the failure of an export shows at this component's position. */
export function ExportReportSheet({
  isVisible,
  onDismiss,
}: OverlayControlProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [questions, setQuestions] = useState(
    useAppData(data => data.visitQuestions),
  );
  const runSaveVisitQuestions = useAction(saveVisitQuestions);
  const [status, setStatus] = useState<ExportStatus>('idle');
  const isExporting = status === 'exporting';
  useAnnouncement(isExporting ? t('insights.export.creating') : null);

  const { startAction: runExportReport } = useAsyncAction(exportReport, {
    operation: 'report.export',
    // Android cannot tell a shared file from a canceled share, so the sheet closes after both.
    onSuccess() {
      setStatus('idle');
      onDismiss();
    },
    onError: () => setStatus('failed'),
  });

  function changeQuestions(nextQuestions: string[]) {
    setQuestions(nextQuestions);
    runSaveVisitQuestions(nextQuestions);
  }

  function shareReport() {
    setStatus('exporting');
    runExportReport({ period, language, questions });
  }

  const failureNotice = status === 'failed' && (
    <Notice variant="error" message={t('insights.export.failed')} />
  );

  return (
    <>
      {!isVisible && failureNotice}
      <BottomSheet
        isVisible={isVisible}
        title={t('insights.export.title')}
        footer={
          <>
            {isVisible && failureNotice}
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
        <AppText
          variant="label"
          weight="regular"
          align="center"
          color={colors.textSecondary}
        >
          {t('insights.export.description')}
        </AppText>
        <PeriodControl period={period} onSelect={setPeriod} />
        <VisitQuestionFields questions={questions} onChange={changeQuestions} />
        <View>
          <AppText aria-hidden variant="label">
            {t('insights.export.language')}
          </AppText>
          <ChipGroup
            role="radiogroup"
            aria-label={t('insights.export.language')}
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
          </ChipGroup>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  language: { flexGrow: 1, minWidth: '30%' },
});
