import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePaletteColor } from '../../hooks/usePalette';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
}

/** A card of rows with a divider between them. */
export function SettingsGroup({ title, children }: SettingsGroupProps) {
  const dividerColor = usePaletteColor(colors.outline, 'outline');
  return (
    <View style={styles.group}>
      {title ? (
        <AppText
          role="heading"
          variant="caption"
          color={colors.textSecondary}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && (
              <Divider
                bold
                horizontalInset
                style={{ backgroundColor: dividerColor }}
              />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
