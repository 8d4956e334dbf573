import { lazy } from 'react';
import { requirePermission } from '../../../features/shell/require-permission';

const BatchScreen = lazy(() => import('../../../features/imports/batches/BatchScreen'));

export default requirePermission('reviewTasks', BatchScreen);
