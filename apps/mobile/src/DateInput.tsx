import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateInputProps } from '@wildland/app/src/services/DateInput';
import { Icon } from '@wildland/app/src/ui/Icon';
import { ModalSheet } from '@wildland/app/src/ui/ModalSheet';
import { NightFilter } from '@wildland/app/src/ui/NightFilter';
import { Text } from '@wildland/app/src/ui/Text';
import { SPACING } from '@wildland/app/src/ui/tokens';
import { Touchable } from '@wildland/app/src/ui/Touchable';
import { useColors, useThemeName } from '@wildland/app/src/ui/useTheme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

/** Shows the date, and opens the system's calendar: in a dialog on Android, in a sheet on iOS. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const colors = useColors();
  const themeVariant = useThemeName() === 'light' ? 'light' : 'dark';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = parseISO(value);
  const formattedDate = format(date, 'EEE, MMM d, yyyy');

  function selectDate(_event: unknown, selectedDate: Date): void {
    setIsSheetOpen(false);
    onChange(format(selectedDate, 'yyyy-MM-dd'));
  }

  function openCalendar(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsSheetOpen(true);
    else DateTimePickerAndroid.open({ value: date, mode: 'date', onValueChange: selectDate });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={formattedDate}
        onPress={openCalendar}
        style={styles.input}
      >
        <Text>{formattedDate}</Text>
        <Icon icon={Calendar} color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <ModalSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <NightFilter style={{ alignItems: 'center', backgroundColor: colors.surface }}>
            <DateTimePicker
              value={date}
              mode="date"
              display="inline"
              accentColor={colors.primary}
              themeVariant={themeVariant}
              onValueChange={selectDate}
            />
          </NightFilter>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
