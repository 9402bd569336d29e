import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icons/Icon';
import { LockIcon } from '../../../components/icons/LockIcon';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { useIsPremium } from '../../../hooks/useSubscription';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { OptionsButton } from './OptionsButton';

interface FolderRowProps {
  name: string;
  isEmpty: boolean;
  onOpenOptions(): void;
}

export function FolderRow({ name, isEmpty, onOpenOptions }: FolderRowProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Row gap={0} style={styles.row}>
      <Icon name="folder-open-outline" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        {isEmpty && (
          <AppText variant="caption" color={colors.textSecondary}>
            {t('presets.folder.empty')}
          </AppText>
        )}
      </View>
      {!isPremium && <LockIcon />}
      <OptionsButton name={name} onPress={onOpenOptions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: spacing.xs, paddingStart: spacing.xs },
  text: { flex: 1, paddingHorizontal: spacing.md },
});
