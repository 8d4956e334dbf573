import type { Duplicates } from '@trm/domain/imports/schemas';
import type { ReactNode } from 'react';
import { Banner } from '../../../../ui/Banner';
import { Checkbox } from '../../../../ui/choices';
import type { FieldBinding } from '../../../../ui/input-form';
import { formatCount, formatInstant } from '../../../../ui/locale';
import { useNow } from '../../../../ui/now';
import { useMemberName } from '../../../members/member-names';

/** The bound value says whether the rows are skipped. */
export function DuplicatesWarning({
  duplicates: { rows, batch },
  ...binding
}: FieldBinding<boolean> & { duplicates: Duplicates }): ReactNode {
  const creatorName = useMemberName(batch.creatorId);
  const importTime = formatInstant(batch.createdAt, useNow());
  return (
    <>
      <Banner
        tone="warning"
        title={`${formatCount(rows.length, 'row was', 'rows were')} imported before`}
        message={`Most recently from ${batch.fileName}, by ${creatorName} (${importTime}).`}
      />
      <Checkbox {...binding} label="Skip rows that were imported before" />
    </>
  );
}
