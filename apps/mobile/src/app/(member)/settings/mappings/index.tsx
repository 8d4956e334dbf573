import { lazy } from 'react';
import { requirePermission } from '../../../../features/shell/require-permission';

const MappingsScreen = lazy(() => import('../../../../features/imports/mappings/MappingsScreen'));

export default requirePermission('createTasks', MappingsScreen);
