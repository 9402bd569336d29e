import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { RowText } from '../../../components/rows/RowText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { useAppData } from '../../../hooks/useAppData';
import { SavePresetButton } from './SavePresetButton';

export function PresetListHeader() {
  const { t } = useTranslation();
  const isEmpty = useAppData(data => data.presets.length === 0);
  return (
    <>
      <SectionHeader title={t('presets.title')} action={<SavePresetButton />} />
      {isEmpty && (
        <Card>
          <Row>
            <IconDisc name="bookmark-outline" />
            <RowText
              title={t('presets.empty.title')}
              subtitle={t('presets.empty.message')}
            />
          </Row>
        </Card>
      )}
    </>
  );
}
