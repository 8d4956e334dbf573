import { parseDateText } from '@trm/domain/imports/date-text';
import { DATE_ORDERS, type DateOrder } from '@trm/domain/imports/mapping';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RadioField } from '../../../../ui/choices';
import { layoutStyles } from '../../../../ui/layout';
import { formatCalendarDate } from '../../../../ui/locale';
import { DATE_ORDER_LABELS } from '../../mappings/labels';

interface DateOrderQuestionProps {
  sample: string;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ sample, onAnswer }: DateOrderQuestionProps): ReactNode {
  const options = DATE_ORDERS.map((order) => {
    const date = parseDateText(sample)?.dates[order];
    return { value: order, label: `${DATE_ORDER_LABELS[order]}: ${date ? formatCalendarDate(date) : 'not a date'}` };
  });
  return (
    <ScrollView contentContainerStyle={layoutStyles.padded}>
      <RadioField
        label={`Which date is ${sample}?`}
        hint="The file doesn’t show whether the day or the month comes first. Your answer applies to the whole column."
        options={options}
        value={null}
        onChange={onAnswer}
      />
    </ScrollView>
  );
}
