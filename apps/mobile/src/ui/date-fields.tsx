import Calendar from '@lucide/icons/icons/calendar';
import Clock from '@lucide/icons/icons/clock';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerField, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './input-form';
import { layoutStyles, Row } from './layout';
import { formatCalendarDate, formatTime, toCalendarDate } from './locale';
import { PickerDialog } from './PickerDialog';

/** Holds a `YYYY-MM-DD` date. */
export function DateField({
  value,
  onChange,
  ...frameProps
}: FieldFrameProps & { value: string | null; onChange: (date: string) => void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatCalendarDate(value) : undefined;
  return (
    <>
      <PickerField
        {...frameProps}
        valueText={valueText}
        placeholder="Choose a date"
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          picker="DatePicker"
          label={frameProps.label}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Holds an `HH:mm` time. */
export function TimeField({ value, onChange, ...frameProps }: FieldFrameProps & FieldBinding<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // Any day without a clock change serves to format the time.
  const valueText = formatTime(parseISO(`2020-01-01T${value}`));
  return (
    <>
      <PickerField
        {...frameProps}
        valueText={valueText}
        placeholder="Choose a time"
        icon={Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          picker="TimePicker"
          label={frameProps.label}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Holds an instant, edited as "`label` date" and "`label` time" in the device's time zone. */
export function DateTimeField({ label, value, error, onChange }: FieldBinding<string> & { label: string }): ReactNode {
  const date = toCalendarDate(new Date(value));
  const time = lightFormat(value, 'HH:mm');
  const changeParts = (newDate: string, newTime: string): void =>
    onChange(parseISO(`${newDate}T${newTime}`).toISOString());
  return (
    <Row gap="md" style={layoutStyles.alignTop}>
      <View style={styles.date}>
        <DateField
          label={`${label} date`}
          value={date}
          error={error}
          onChange={(newDate) => changeParts(newDate, time)}
        />
      </View>
      <View style={styles.time}>
        <TimeField label={`${label} time`} value={time} onChange={(newTime) => changeParts(date, newTime)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 3 }, time: { flex: 2 } });
