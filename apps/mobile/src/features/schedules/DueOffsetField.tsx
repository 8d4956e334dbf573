import { parseDecimal } from '@trm/domain/forms/decimals';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import type { FieldBinding } from '../../ui/input-form';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { DECIMAL_SEPARATOR, formatCount } from '../../ui/locale';
import { SelectField } from '../../ui/SelectField';
import { NumberField } from '../../ui/TextField';

const MINUTES_PER_UNIT = { day: minutesInDay, hour: minutesInHour, minute: 1 };
type Unit = keyof typeof MINUTES_PER_UNIT;

const UNITS: Unit[] = ['day', 'hour', 'minute'];
const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: `${unit}s` }));

interface TypedOffset {
  amountText: string;
  unit: Unit;
}

function splitOffset(minutes: number): { amount: number; unit: Unit } {
  const unit = UNITS.find((candidate) => minutes % MINUTES_PER_UNIT[candidate] === 0) ?? 'minute';
  return { amount: minutes / MINUTES_PER_UNIT[unit], unit };
}

/** Such as "1 day" or "90 minutes". */
export function formatDueOffset(minutes: number): string {
  const { amount, unit } = splitOffset(minutes);
  return formatCount(amount, unit);
}

function createTypedOffset(minutes: number | null): TypedOffset {
  if (minutes === null) return { amountText: '', unit: 'day' };
  const { amount, unit } = splitOffset(minutes);
  return { amountText: String(amount), unit };
}

/** Holds a number of minutes, edited as an amount and a unit. */
export function DueOffsetField({ value, error, onChange }: FieldBinding<number | null>): ReactNode {
  const [typedOffset, setTypedOffset] = useState(() => createTypedOffset(value));
  const changeOffset = (changes: Partial<TypedOffset>): void => {
    const { amountText, unit } = { ...typedOffset, ...changes };
    setTypedOffset({ amountText, unit });
    const amount = parseDecimal(amountText, DECIMAL_SEPARATOR);
    onChange(amount === null || Number.isNaN(amount) ? null : Math.round(amount * MINUTES_PER_UNIT[unit]));
  };
  return (
    <Row gap="md" style={layoutStyles.alignTop}>
      <Column fill>
        <NumberField
          label="Due after"
          hint="Counted from each run"
          value={typedOffset.amountText}
          error={error}
          onChange={(amountText) => changeOffset({ amountText })}
        />
      </Column>
      <Column fill>
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={typedOffset.unit}
          onChange={(unit) => changeOffset({ unit })}
        />
      </Column>
    </Row>
  );
}
