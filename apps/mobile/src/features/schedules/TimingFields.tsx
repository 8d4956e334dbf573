import {
  FREQUENCIES,
  LAST_MONTH_DAY,
  MAX_MONTH_DAY,
  recurrenceInputSchema,
  WEEKDAYS,
} from '@trm/domain/schedules/schemas';
import { formatMonthDay, getWeekdayName } from '@trm/domain/schedules/summary';
import { capitalize, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { CheckboxGroupField, RadioField } from '../../ui/choices';
import { DateField, TimeField } from '../../ui/date-fields';
import type { FieldBinding, InputForm } from '../../ui/input-form';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { TimeZoneField } from '../../ui/region-fields';
import { Section } from '../../ui/Screen';
import { SelectField } from '../../ui/SelectField';
import { DueOffsetField } from './DueOffsetField';
import { NextRuns } from './NextRuns';
import type { ScheduleValues, TimingValues } from './schedule-values';

const FREQUENCY_OPTIONS = FREQUENCIES.map((frequency) => ({ value: frequency, label: capitalize(frequency) }));
const WEEKDAY_OPTIONS = WEEKDAYS.map((weekday) => ({ value: weekday, label: getWeekdayName(weekday).slice(0, 3) }));
const MONTH_DAY_OPTIONS = [LAST_MONTH_DAY, ...range(1, MAX_MONTH_DAY + 1)].map((monthDay) => ({
  value: monthDay,
  label: capitalize(formatMonthDay(monthDay)),
}));

interface TimingFieldsProps {
  form: Pick<InputForm<ScheduleValues>, 'values' | 'fieldErrors' | 'setValues'>;
  /** The schedule being edited, if it is already stored. */
  scheduleId?: string;
}

/** The schedule editor: when the task recurs, when each one is due, and a preview. */
export function TimingFields({ form, scheduleId }: TimingFieldsProps): ReactNode {
  const { values } = form;
  // The type of `form.bindField` is invariant, so it could not come from a form that has further values.
  const bindField = <Name extends keyof TimingValues>(name: Name): FieldBinding<ScheduleValues[Name]> => ({
    value: values[name],
    error: form.fieldErrors[name],
    onChange: (value) => form.setValues({ [name]: value }),
  });
  const endDate = bindField('endDate');
  return (
    <>
      <Section title="Schedule">
        <RadioField {...bindField('frequency')} label="Frequency" options={FREQUENCY_OPTIONS} />
        {values.frequency === 'weekly' && (
          <CheckboxGroupField {...bindField('weekdays')} label="Days" options={WEEKDAY_OPTIONS} />
        )}
        {values.frequency === 'monthly' && (
          <SelectField {...bindField('monthDay')} label="Day of the month" options={MONTH_DAY_OPTIONS} />
        )}
        <Row gap="md" style={layoutStyles.alignTop}>
          <Column fill>
            <TimeField
              {...bindField('time')}
              label={values.audience.type === 'members' ? 'Time' : 'Time at each site'}
            />
          </Column>
          {values.audience.type === 'members' && (
            <Column fill>
              <TimeZoneField {...bindField('timezone')} />
            </Column>
          )}
        </Row>
        <Row gap="md" style={layoutStyles.alignTop}>
          <Column fill>
            <DateField {...bindField('startDate')} label="Start date" />
          </Column>
          <Column fill gap="xs">
            <DateField {...endDate} label="End date" hint={endDate.value === null ? 'Optional' : undefined} />
            {endDate.value !== null && (
              <Button variant="text" label="Remove end date" onPress={() => endDate.onChange(null)} />
            )}
          </Column>
        </Row>
        <DueOffsetField {...bindField('dueOffsetMinutes')} />
      </Section>
      {recurrenceInputSchema.safeParse(values).success && (
        <NextRuns recurrence={values} audience={values.audience} scheduleId={scheduleId} />
      )}
    </>
  );
}
