import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/text/AppText';
import { FREE_PRESET_LIMIT } from '../../../domain/sound/presets';
import { useAppData } from '../../../hooks/useAppData';
import { usePremiumGate } from '../../../hooks/usePremiumGate';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { NewFolderDialog } from './NewFolderDialog';

export function PresetListFooter() {
  const { t } = useTranslation();
  const { isPremium, requirePremium } = usePremiumGate();
  const usedCount = useAppData(data => data.presets.length);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View style={styles.footer}>
      {!isPremium && usedCount > 0 && (
        <AppText variant="caption" align="center" color={colors.textSecondary}>
          {usedCount > FREE_PRESET_LIMIT
            ? t('presets.overLimit')
            : t('presets.freeUsage', { usedCount, limit: FREE_PRESET_LIMIT })}
        </AppText>
      )}
      <Button
        variant="text"
        icon="folder-outline"
        label={t('presets.folder.create')}
        isLocked={!isPremium}
        onPress={() => requirePremium(() => setIsDialogVisible(true))}
      />
      <NewFolderDialog
        isVisible={isDialogVisible}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
});
