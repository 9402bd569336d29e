import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  color?: string;
}

export function CardHeading({
  icon,
  title,
  color = colors.accent,
}: CardHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap={spacing.sm}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <AppText role="heading" weight="bold" color={color} style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
