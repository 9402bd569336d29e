import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { Row } from '../../../components/layout/Row';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../../components/overlays/Overlay';
import { AppText } from '../../../components/text/AppText';
import {
  getNameError,
  type NameError,
  normalizeName,
} from '../../../domain/names';
import { JOURNAL_TAGS } from '../../../domain/schemas/journal';
import { MAX_NAME_LENGTH } from '../../../domain/schemas/primitives';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { addJournalTag, removeJournalTag } from '../../../state/journalActions';
import { colors } from '../../../theme/colors';

interface CustomTagSheetProps extends OverlayControlProps {
  /** Receives the name of a tag that was just saved. */
  onAdd(name: string): void;
}

/** Adds and removes the user's own tags. */
export function CustomTagSheet({
  isVisible,
  onAdd,
  onDismiss,
}: CustomTagSheetProps) {
  const { t } = useTranslation();
  const customNames = useAppData(data => data.journalTagNames);
  const runAddJournalTag = useAction(addJournalTag);
  const runRemoveJournalTag = useAction(removeJournalTag);
  const [text, setText] = useState('');
  const [error, setError] = useState<NameError | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function submitTag() {
    const name = normalizeName(text);
    const builtInNames = JOURNAL_TAGS.map(tag => t(`journal.tag.${tag}`));
    const nameError = getNameError(name, [...builtInNames, ...customNames]);
    setError(nameError);
    if (nameError === null && runAddJournalTag(name).isSaved) {
      setText('');
      onAdd(name);
      onDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('journal.tags.own')}
      footer={
        <>
          <Button label={t('journal.tags.add')} onPress={submitTag} />
          <Button
            variant="text"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </>
      }
      onDismiss={onDismiss}
    >
      <TextField
        label={t('journal.tags.name')}
        placeholder={t('journal.tags.placeholder')}
        value={text}
        errorMessage={
          error &&
          t(`common.nameError.${error}`, { maxLength: MAX_NAME_LENGTH })
        }
        onChangeText={changeText}
        onSubmitEditing={submitTag}
      />
      {customNames.map(name => (
        <Row key={name}>
          <AppText style={styles.name}>{name}</AppText>
          <IconButton
            icon="trash-outline"
            label={t('journal.tags.remove', { name })}
            onPress={() => runRemoveJournalTag(name)}
          />
        </Row>
      ))}
      {customNames.length > 0 && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('journal.tags.removeNote')}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
