import type { Column } from '@trm/domain/imports/proposal';
import { addDays } from 'date-fns/addDays';
import { capitalize, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../../ui/choices';
import { DateField, TimeField } from '../../../ui/date-fields';
import type { FieldBinding } from '../../../ui/input-form';
import { layoutStyles, Row } from '../../../ui/layout';
import { toCalendarDate } from '../../../ui/locale';
import { FilterSelect, SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import { toColumnOption } from './ColumnField';

const RELATIVE_DAYS = ['today', 'tomorrow', ...[2, 3, 7, 14, 30].map((dayCount) => `in ${dayCount} days`)];
const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;
const DAY_AND_TIME = /^(.*?)(?: ((?:[01]\d|2[0-3]):[0-5]\d))?$/;

type PatternFieldProps = FieldBinding<string> & { label: string; placeholder: string; columns: readonly Column[] };

export function PatternField({ columns, ...fieldProps }: PatternFieldProps): ReactNode {
  return (
    <View>
      <TextField {...fieldProps} autoCorrect={false} />
      <FilterSelect
        label="Add a column"
        options={columns.map(toColumnOption)}
        value={null}
        onChange={(columnName) => fieldProps.onChange(`${fieldProps.value.trimEnd()} {${columnName}}`.trimStart())}
      />
    </View>
  );
}

/** Holds text such as `tomorrow 17:00` or `2031-03-04 09:00`. */
export function DefaultDueField({ value, onChange }: FieldBinding<string>): ReactNode {
  const [, day = '', time = '23:59'] = DAY_AND_TIME.exec(value) ?? [];
  const isFixedDate = CALENDAR_DATE.test(day);
  const changeDay = (newDay: string | null): void =>
    onChange(`${newDay ?? toCalendarDate(addDays(new Date(), 1))} ${time}`);
  const dayOptions: Option<string | null>[] = [
    ...union(RELATIVE_DAYS, isFixedDate ? [] : [day]).map((text) => ({ value: text, label: capitalize(text) })),
    { value: null, label: 'On a date' },
  ];
  return (
    <>
      <Row gap="md" style={layoutStyles.alignTop}>
        <View style={layoutStyles.fill}>
          <SelectField label="Due" options={dayOptions} value={isFixedDate ? null : day} onChange={changeDay} />
        </View>
        <View style={layoutStyles.fill}>
          <TimeField label="At" value={time} onChange={(newTime) => onChange(`${day} ${newTime}`)} />
        </View>
      </Row>
      {isFixedDate && <DateField label="Date" value={day} onChange={changeDay} />}
    </>
  );
}
