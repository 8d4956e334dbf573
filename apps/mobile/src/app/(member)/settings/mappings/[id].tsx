import { createLazyScreen } from '../../../../features/shell/lazy-screen';
import { requirePermission } from '../../../../features/shell/require-permission';

const MappingScreen = createLazyScreen(
  'MappingScreen',
  () => import('../../../../features/imports/mappings/MappingScreen'),
);

export default requirePermission('createTasks', MappingScreen);
