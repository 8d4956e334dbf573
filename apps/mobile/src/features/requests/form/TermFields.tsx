import { getDateRange } from '@trm/domain/requests/date-ranges';
import type { RequestType } from '@trm/domain/requests/request-types';
import { validateTerms } from '@trm/domain/requests/terms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../ui/date-fields';
import { useScrollToFirstError } from '../../../ui/field-errors';
import { layoutStyles, Row } from '../../../ui/layout';
import { DECIMAL_SEPARATOR } from '../../../ui/locale';
import { NumberField } from '../../../ui/TextField';
import { useOrganisation } from '../../sync/records';
import { formatDayCount } from '../request-text';
import { toTerms, type TermInputs } from './term-inputs';

interface TermFieldsProps {
  requestType: RequestType;
  inputs: TermInputs;
  /** How often Submit has been blocked. Errors show from the first time. */
  blockedCount: number;
  onChange: (inputs: TermInputs) => void;
}

export function TermFields({ requestType, inputs, blockedCount, onChange }: TermFieldsProps): ReactNode {
  const { currency } = useOrganisation();
  useScrollToFirstError(blockedCount);
  const terms = toTerms(inputs, requestType);
  const errors = validateTerms(requestType, terms);
  const shownErrors = blockedCount > 0 ? errors : {};
  const dateRange = getDateRange(terms);

  return (
    <>
      {requestType.hasAmount && (
        <NumberField
          label={`Amount (${currency})`}
          placeholder={`0${DECIMAL_SEPARATOR}00`}
          isRequired
          value={inputs.amount}
          error={shownErrors.amount}
          onChange={(amount) => onChange({ ...inputs, amount })}
        />
      )}
      {requestType.hasDateRange && (
        <Row wrap gap="md" style={layoutStyles.alignTop}>
          <View style={styles.date}>
            <DateField
              label="Start date"
              isRequired
              value={inputs.startDate}
              error={shownErrors.startDate}
              onChange={(startDate) => onChange({ ...inputs, startDate, endDate: inputs.endDate || startDate })}
            />
          </View>
          <View style={styles.date}>
            <DateField
              label="End date"
              isRequired
              hint={dateRange && !errors.endDate ? formatDayCount(dateRange) : undefined}
              value={inputs.endDate}
              error={dateRange ? errors.endDate : shownErrors.endDate}
              onChange={(endDate) => onChange({ ...inputs, endDate })}
            />
          </View>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 200 } });
