import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import type { Diagram } from './Diagram';
import { NodeDisc } from './NodeParts';

/** Shows steps or a cycle in one column, for large text. */
export function NodeList({ diagram }: { diagram: Diagram }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {diagram.nodes.map((node, index) => (
        <Fragment key={node.labelId}>
          {index > 0 && <Icon name="arrow-down" />}
          <NodeDisc node={node} />
          <AppText variant="label" align="center">
            {t(`diagrams.label.${node.labelId}`)}
          </AppText>
        </Fragment>
      ))}
      {diagram.kind === 'cycle' && (
        <>
          <Icon name="sync-outline" />
          <AppText
            variant="caption"
            align="center"
            color={colors.textSecondary}
          >
            {t('diagrams.description.cycle')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignItems: 'center', gap: spacing.sm },
});
