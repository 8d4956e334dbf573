import { parseISO } from 'date-fns/parseISO';
import { once } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Calendar, en, registerTranslation, TimePicker as ClockPicker } from 'react-native-paper-dates';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { LOCALE, STARTS_WEEK_ON_MONDAY, toCalendarDate, USES_24_HOUR_CLOCK } from './locale';
import { PickerThemeProvider } from './PickerThemeProvider';

/**
 * Month names and formats follow the device's locale; the pickers' buttons stay in the app's language. Registered on
 * first use, so that prefetching this module does not evaluate the library.
 */
const getPickerLocale = once(() => {
  registerTranslation(LOCALE, en);
  return LOCALE;
});

export interface PickerProps {
  label: string;
  value: string | null;
  onPick: (value: string) => void;
  onClose: () => void;
}

/** Picks a `YYYY-MM-DD` date with one tap. */
export function DatePicker({ label, value, onPick, onClose }: PickerProps): ReactNode {
  const pickDate = ({ date }: { date: Date | undefined }): void => {
    if (date) onPick(toCalendarDate(date));
    onClose();
  };
  return (
    <Dialog title={label} layout="fill" onClose={onClose}>
      <PickerThemeProvider>
        <Calendar
          mode="single"
          locale={getPickerLocale()}
          startWeekOnMonday={STARTS_WEEK_ON_MONDAY}
          date={value ? parseISO(value) : undefined}
          onChange={pickDate}
        />
      </PickerThemeProvider>
    </Dialog>
  );
}

/** Picks an `HH:mm` time. */
export function TimePicker({ label, value, onPick, onClose }: PickerProps): ReactNode {
  const [hours = 0, minutes = 0] = value?.split(':').map(Number) ?? [];
  const [time, setTime] = useState({ hours, minutes });
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');
  const confirmTime = (): void => {
    // The clock face reports midnight as hour 24.
    onPick([time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
    onClose();
  };
  return (
    <Dialog
      title={label}
      layout="fill"
      onClose={onClose}
      actions={<Button variant="primary" label="Done" onPress={confirmTime} />}
    >
      <PickerThemeProvider>
        <ScrollView contentContainerStyle={styles.clock}>
          <ClockPicker
            {...time}
            inputType="picker"
            locale={getPickerLocale()}
            use24HourClock={USES_24_HOUR_CLOCK}
            focused={focusedUnit}
            onFocusInput={setFocusedUnit}
            onChange={({ focused, ...newTime }) => {
              // The picker reports a 12 typed under AM as noon. Its PM switch, unlike typing, also sets `focused`.
              const isTypedMidnight = !USES_24_HOUR_CLOCK && !focused && time.hours < 12 && newTime.hours === 12;
              setTime(isTypedMidnight ? { ...newTime, hours: 0 } : newTime);
              if (focused) setFocusedUnit(focused);
            }}
          />
        </ScrollView>
      </PickerThemeProvider>
    </Dialog>
  );
}

const styles = StyleSheet.create({ clock: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
