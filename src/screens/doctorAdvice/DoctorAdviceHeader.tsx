import { IconDisc } from '../../components/icons/IconDisc';
import { Row } from '../../components/layout/Row';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';

export function DoctorAdviceHeader() {
  return (
    <ScreenHeader
      center={
        <Row justify="center">
          <IconDisc
            name="medkit-outline"
            size={sizes.touchTarget}
            color={colors.warning}
            backgroundColor={colors.warningTint}
          />
        </Row>
      }
    />
  );
}
