import { useTranslation } from 'react-i18next';
import { OptionTile } from '../../../components/controls/OptionTile';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { classifyShape } from '../../../domain/sound/shape';
import { LayerSheetFooter } from '../LayerSheetFooter';
import { useEditorSound } from '../useEditorSound';
import { useSheet } from '../useSheet';
import { ShapeControls } from './ShapeControls';

export function ShapeOption() {
  const { t } = useTranslation();
  const summary = useEditorSound(classifyShape);
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <OptionTile
        icon="options-outline"
        label={t('shape.label')}
        value={summary && t(`shape.summary.${summary}`)}
        onPress={openSheet}
      />
      <BottomSheet
        {...sheetProps}
        title={t('shape.title')}
        footer={<LayerSheetFooter onDone={sheetProps.onDismiss} />}
      >
        <ShapeControls />
      </BottomSheet>
    </>
  );
}
