import { lazy } from 'react';
import { requirePermission } from '../../../features/shell/require-permission';

const ImportsScreen = lazy(() => import('../../../features/imports/batches/ImportsScreen'));

export default requirePermission('reviewTasks', ImportsScreen);
