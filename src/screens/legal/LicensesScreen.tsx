import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licenseData from '../../assets/licenses.json';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LinkRow } from '../../components/rows/LinkRow';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import type { LicensedPackage } from './LicenseData';
import { LicenseSheet } from './LicenseSheet';

/** The zero-width space lets a long package name wrap after its scope. */
const BREAKABLE_SLASH = '/\u200b';

export function LicensesScreen() {
  const { t } = useTranslation();
  const { isolateText, joinDetails } = useFormatters();
  const [selectedPackage, setSelectedPackage] =
    useState<LicensedPackage | null>(null);

  function renderPackage({ item }: { item: LicensedPackage }) {
    return (
      <View style={styles.item}>
        <LinkRow
          title={isolateText(item.name.replace('/', BREAKABLE_SLASH))}
          subtitle={joinDetails(item.licenseIds)}
          titleLanguage="en"
          onPress={() => setSelectedPackage(item)}
        />
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('legal.licenses.title')} />}
    >
      <FlashList
        data={licenseData.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        ListHeaderComponent={
          <AppText color={colors.textSecondary} style={styles.item}>
            {t('legal.licenses.summary')}
          </AppText>
        }
      />
      <LicenseSheet
        licensedPackage={selectedPackage}
        licenseTexts={licenseData.licenseTexts}
        onDismiss={() => setSelectedPackage(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
