import { lazy } from 'react';
import { requirePermission } from '../../../../features/shell/require-permission';

const MappingScreen = lazy(() => import('../../../../features/imports/mappings/MappingScreen'));

export default requirePermission('createTasks', MappingScreen);
