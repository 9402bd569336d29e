import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../theme/colors';
import type { LicenseData, LicensedPackage } from './LicenseData';

interface LicenseSheetProps {
  /** Null closes the sheet. */
  licensedPackage: LicensedPackage | null;
  licenseTexts: LicenseData['licenseTexts'];
  onDismiss(): void;
}

export function LicenseSheet({
  licensedPackage,
  licenseTexts,
  onDismiss,
}: LicenseSheetProps) {
  const paragraphs = licensedPackage?.licenseIds.flatMap(
    id => licenseTexts[id],
  );
  return (
    <BottomSheet
      isVisible={licensedPackage !== null}
      title={licensedPackage?.name ?? ''}
      onDismiss={onDismiss}
    >
      <AppText variant="label" language="en" style={styles.englishText}>
        {licensedPackage?.notice}
      </AppText>
      {paragraphs?.map((paragraph, index) => (
        <AppText
          key={index}
          variant="label"
          weight="regular"
          language="en"
          color={colors.textBody}
          style={styles.englishText}
        >
          {paragraph}
        </AppText>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  englishText: { direction: 'ltr', writingDirection: 'ltr' },
});
