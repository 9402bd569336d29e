import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { Icon, type IconName } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

export interface IconListItem {
  icon: IconName;
  text: string;
}

interface IconListProps {
  items: readonly IconListItem[];
  iconColor?: string;
}

export function IconList({ items, iconColor }: IconListProps) {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, text }) => (
        <Row key={text} role="listitem">
          <Icon name={icon} color={iconColor} />
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  text: { flex: 1, minWidth: 0 },
});
