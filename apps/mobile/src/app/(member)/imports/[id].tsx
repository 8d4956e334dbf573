import { createLazyScreen } from '../../../features/shell/lazy-screen';
import { requirePermission } from '../../../features/shell/require-permission';

const BatchScreen = createLazyScreen('BatchScreen', () => import('../../../features/imports/batches/BatchScreen'));

export default requirePermission('reviewTasks', BatchScreen);
