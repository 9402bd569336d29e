import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { AppText } from '../../../components/text/AppText';
import { NOTCH_BASES } from '../../../domain/schemas/sound';
import {
  classifyBalance,
  classifyShape,
  DEFAULT_SHAPE,
} from '../../../domain/sound/shape';
import { useSelectionControls } from '../../../hooks/playback/useSelectionControls';
import { useAction } from '../../../hooks/useAction';
import { previewBalance } from '../../../playback/editorPlayback';
import { useEditorSound } from '../useEditorSound';
import { CenteredSlider } from './CenteredSlider';
import { ToneEditor } from './ToneEditor';

const BALANCE_STEPS_PER_SIDE = 10;

export function ShapeControls() {
  const { t } = useTranslation();
  const { changeSound } = useSelectionControls('sounds');
  const runPreviewBalance = useAction(previewBalance);
  const sound = useEditorSound(editorSound => editorSound);
  return (
    <>
      <ToneEditor sound={sound} onCommit={changeSound}>
        {sound.noiseType === 'notched' && (
          <>
            <AppText variant="label">{t('shape.notchBase')}</AppText>
            <SegmentedControl
              label={t('shape.notchBase')}
              options={NOTCH_BASES.map(value => ({
                value,
                label: t(`sound.noiseShortName.${value}`),
              }))}
              selectedValue={sound.notchBase}
              onSelect={notchBase => changeSound({ notchBase })}
            />
          </>
        )}
      </ToneEditor>
      <CenteredSlider
        label={t('shape.balance.label')}
        value={sound.balance}
        maxValue={1}
        stepsPerSide={BALANCE_STEPS_PER_SIDE}
        axisLabels={[
          t('shape.balance.left.only'),
          t('shape.balance.right.only'),
        ]}
        formatValue={balance => t(`shape.balance.${classifyBalance(balance)}`)}
        onChange={runPreviewBalance}
        onCommit={balance => changeSound({ balance })}
      />
      <Button
        variant="text"
        label={t('shape.reset')}
        isDisabled={classifyShape(sound) === null}
        onPress={() => changeSound(DEFAULT_SHAPE)}
      />
    </>
  );
}
