import { getDefaultText } from '@trm/domain/imports/columns';
import { DATE_ORDERS, type MappedField, type Mapping } from '@trm/domain/imports/mapping';
import type { Column as SourceColumn } from '@trm/domain/imports/proposal';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoint } from '../../../ui/breakpoints';
import { RadioField } from '../../../ui/choices';
import type { FieldBinding, InputForm } from '../../../ui/input-form';
import { Column } from '../../../ui/layout';
import { SPACE, useAppTheme } from '../../../ui/theme';
import { AssigneeField } from '../../tasks/AssigneeField';
import { PriorityField, TemplateField } from '../../tasks/content-fields';
import { AssigneeMatchList } from '../mappings/AssigneeMatchList';
import { DATE_ORDER_LABELS } from '../mappings/labels';
import { ColumnField, type ColumnFieldProps } from './ColumnField';
import { DefaultDueField, PatternField } from './default-fields';

const DATE_ORDER_OPTIONS = DATE_ORDERS.map((order) => ({ value: order, label: DATE_ORDER_LABELS[order] }));

/** A field's column, with `children` beside it on a tablet and below it on a phone. */
function FieldRow({ children, ...columnProps }: PropsWithChildren<ColumnFieldProps>): ReactNode {
  const isSplit = useBreakpoint('split');
  const { colors } = useAppTheme();
  return (
    <View style={[styles.row, { flexDirection: isSplit ? 'row' : 'column', borderColor: colors.outlineVariant }]}>
      <Column fill={isSplit}>
        <ColumnField {...columnProps} />
      </Column>
      {children && <Column fill={isSplit}>{children}</Column>}
    </View>
  );
}

export function MappingFields({ form, columns }: { form: InputForm<Mapping>; columns: SourceColumn[] }): ReactNode {
  const { values: mapping, fieldErrors, setValues } = form;
  const setDefaults = (changes: Mapping['defaults']): void =>
    setValues({ defaults: { ...mapping.defaults, ...changes } });
  const bindColumn = (field: MappedField): ColumnFieldProps => ({
    field,
    columns,
    value: mapping.columns[field] ?? null,
    error: fieldErrors[`columns.${field}`],
    onChange: (columnName) => setValues({ columns: { ...mapping.columns, [field]: columnName } }),
  });
  const bindDefault = (field: MappedField): FieldBinding<string> => ({
    value: getDefaultText(mapping, field),
    error: fieldErrors[`defaults.${field}`],
    onChange: (text) => setDefaults({ [field]: text }),
  });

  return (
    <>
      <FieldRow {...bindColumn('title')}>
        {!mapping.columns.title && (
          <PatternField {...bindDefault('title')} label="Title" placeholder="Count {Item} ({SKU})" columns={columns} />
        )}
      </FieldRow>
      <FieldRow {...bindColumn('assignee')}>
        {!mapping.columns.assignee && <AssigneeField {...bindDefault('assignee')} />}
      </FieldRow>
      <FieldRow {...bindColumn('dueDate')}>
        {mapping.columns.dueDate ? (
          <ColumnField {...bindColumn('dueTime')} />
        ) : (
          <DefaultDueField {...bindDefault('dueDate')} />
        )}
      </FieldRow>
      <FieldRow {...bindColumn('template')}>
        {!mapping.columns.template && (
          <TemplateField
            value={mapping.defaults.template ?? null}
            onChange={(templateId) => setDefaults({ template: templateId ?? undefined })}
          />
        )}
      </FieldRow>
      <FieldRow {...bindColumn('description')}>
        {!mapping.columns.description && (
          <PatternField {...bindDefault('description')} label="Description" placeholder="Optional" columns={columns} />
        )}
      </FieldRow>
      <PriorityField value={mapping.defaults.priority ?? 'normal'} onChange={(priority) => setDefaults({ priority })} />
      {mapping.dateOrder && (
        <RadioField
          label="Date order"
          hint="Applies when no date in the file shows the order."
          options={DATE_ORDER_OPTIONS}
          value={mapping.dateOrder}
          onChange={(dateOrder) => setValues({ dateOrder })}
        />
      )}
      <AssigneeMatchList {...form.bindField('assigneeMatches')} />
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.lg, paddingBottom: SPACE.lg, borderBottomWidth: 1 } });
