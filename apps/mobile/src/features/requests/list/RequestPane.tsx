import Stamp from '@lucide/icons/icons/stamp';
import type { ReactNode } from 'react';
import { ListDetail, type ListSelection } from '../../../ui/ListDetail';
import { EmptyState } from '../../../ui/states';
import { getRequestHref, RequestDetail } from '../RequestScreen';

export function RequestPane({ renderList }: { renderList: (selection: ListSelection) => ReactNode }): ReactNode {
  return (
    <ListDetail
      getDetailHref={getRequestHref}
      renderList={renderList}
      renderDetail={(requestId) => <RequestDetail key={requestId} requestId={requestId} onBack={null} />}
      placeholder={
        <EmptyState icon={Stamp} title="No request open" message="Choose a request from the list to see it here." />
      }
    />
  );
}
