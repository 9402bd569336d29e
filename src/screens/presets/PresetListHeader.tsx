import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { RowText } from '../../components/RowText';
import { SectionHeader } from '../../components/SectionHeader';
import { findEditedPreset } from '../../domain/presets';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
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
