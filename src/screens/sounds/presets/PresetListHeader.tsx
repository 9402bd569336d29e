import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { RowText } from '../../../components/rows/RowText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import { findEditedPreset } from '../../../domain/sound/presets';
import { useAppData } from '../../../hooks/useAppData';
import { useFormatters } from '../../../hooks/useLocale';
import { SavePresetButton } from './SavePresetButton';
import { useUpdatePreset } from './useUpdatePreset';

export function PresetListHeader() {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const updatePreset = useUpdatePreset();
  const isEmpty = useAppData(data => data.presets.length === 0);
  const editedPreset = useAppData(data =>
    findEditedPreset(data.presets, data.settings.editorSelection),
  );
  return (
    <>
      {editedPreset && (
        <Button
          variant="secondary"
          label={t('presets.saveChanges', {
            name: isolateText(editedPreset.name),
          })}
          onPress={() => updatePreset(editedPreset.id)}
        />
      )}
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
