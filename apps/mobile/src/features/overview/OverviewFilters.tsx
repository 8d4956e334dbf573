import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../ui/date-fields';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { useNow } from '../../ui/now';
import { FilterSelect } from '../../ui/SelectField';
import { SPACE } from '../../ui/theme';
import { SiteFilter } from '../sites/SiteFilter';
import { PERIOD_OPTIONS, resolveDateRange, type PeriodChoice } from './periods';

export interface OverviewChoices {
  period: PeriodChoice;
  siteId?: string;
}

interface OverviewFiltersProps {
  choices: OverviewChoices;
  /** Why the custom dates are not a valid period. */
  periodError: string | undefined;
  onChange: (choices: OverviewChoices) => void;
}

export function OverviewFilters({ choices, periodError, onChange }: OverviewFiltersProps): ReactNode {
  const range = resolveDateRange(choices.period, useNow());
  const selectedOption = typeof choices.period === 'string' ? choices.period : 'custom';
  const changePeriod = (period: PeriodChoice): void => onChange({ ...choices, period });
  return (
    <View style={styles.filters}>
      <Row wrap>
        <FilterSelect
          label="Period"
          options={PERIOD_OPTIONS}
          value={selectedOption}
          onChange={(option) => changePeriod(option === 'custom' ? range : option)}
        />
        <SiteFilter value={choices.siteId} onChange={(siteId) => onChange({ ...choices, siteId })} />
      </Row>
      {selectedOption === 'custom' && (
        <Row gap="md" style={[layoutStyles.alignTop, styles.dates]}>
          <Column fill>
            <DateField
              label="First day"
              value={range.startDate}
              onChange={(startDate) => changePeriod({ ...range, startDate })}
            />
          </Column>
          <Column fill>
            <DateField
              label="Last day"
              value={range.endDate}
              error={periodError}
              onChange={(endDate) => changePeriod({ ...range, endDate })}
            />
          </Column>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg },
  dates: { maxWidth: 560, paddingBottom: SPACE.md },
});
