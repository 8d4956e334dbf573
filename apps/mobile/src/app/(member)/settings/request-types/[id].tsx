import { lazy } from 'react';
import { requirePermission } from '../../../../features/shell/require-permission';

const RequestTypeScreen = lazy(() => import('../../../../features/requests/types/RequestTypeScreen'));

export default requirePermission('administer', RequestTypeScreen);
