import { useQuery } from '@tanstack/react-query';
import currenciesByRegion from 'country-to-currency';
import { union } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import type { Option } from './choices';
import type { FieldBinding } from './input-form';
import { createModuleQuery } from './module-query';
import { SelectField } from './SelectField';

const CURRENCIES_BY_REGION: Record<string, string> = currenciesByRegion;
const TIME_ZONES_QUERY = createModuleQuery('time-zones', () => import('@vvo/tzdb'));

type RegionFieldProps = FieldBinding<string> & { hint?: string };

/** A browser reports a region but no currency. */
export function getDeviceCurrency(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? CURRENCIES_BY_REGION[regionCode ?? ''] ?? 'USD';
}

/** `currentValue` is included because a device or an API client may have set one that is not listed. */
function listOptions(values: readonly string[], currentValue: string): Option<string>[] {
  return union(values, [currentValue])
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

// Hermes has no Intl.supportedValuesOf, so both lists come from packages.
export function TimeZoneField(props: RegionFieldProps): ReactNode {
  const options = listOptions(useQuery(TIME_ZONES_QUERY).data?.timeZonesNames ?? [], props.value);
  return <SelectField {...props} label="Time zone" options={options} />;
}

export function CurrencyField(props: RegionFieldProps): ReactNode {
  const options = listOptions(Object.values(CURRENCIES_BY_REGION), props.value);
  return <SelectField {...props} label="Currency" options={options} />;
}
