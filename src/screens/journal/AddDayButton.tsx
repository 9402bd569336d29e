import { useNavigation } from '@react-navigation/native';
import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { DateTimePickerSheet } from '../../components/overlays/DateTimePickerSheet';
import { useToday } from '../../hooks/useClockValue';
import {
  addLocalDays,
  parseLocalDate,
  toLocalDate,
} from '../../utils/localDate';

export function AddDayButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <Button
        variant="text"
        icon="add"
        label={t('journal.addDay')}
        onPress={openPicker}
      />
      <DateTimePickerSheet
        isVisible={isPickerVisible}
        mode="date"
        title={t('journal.addDay')}
        value={parseLocalDate(addLocalDays(today, -1))}
        maximumDate={endOfDay(parseLocalDate(today))}
        onConfirm={value =>
          navigation.navigate('JournalEntry', { date: toLocalDate(value) })
        }
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}
