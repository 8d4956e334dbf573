import { createLazyScreen } from '../../../features/shell/lazy-screen';
import { requirePermission } from '../../../features/shell/require-permission';

const ImportsScreen = createLazyScreen(
  'ImportsScreen',
  () => import('../../../features/imports/batches/ImportsScreen'),
);

export default requirePermission('reviewTasks', ImportsScreen);
