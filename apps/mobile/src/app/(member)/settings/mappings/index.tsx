import { createLazyScreen } from '../../../../features/shell/lazy-screen';
import { requirePermission } from '../../../../features/shell/require-permission';

const MappingsScreen = createLazyScreen(
  'MappingsScreen',
  () => import('../../../../features/imports/mappings/MappingsScreen'),
);

export default requirePermission('createTasks', MappingsScreen);
