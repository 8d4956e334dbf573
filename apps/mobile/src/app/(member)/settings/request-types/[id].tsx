import { createLazyScreen } from '../../../../features/shell/lazy-screen';
import { requirePermission } from '../../../../features/shell/require-permission';

const RequestTypeScreen = createLazyScreen(
  'RequestTypeScreen',
  () => import('../../../../features/requests/types/RequestTypeScreen'),
);

export default requirePermission('administer', RequestTypeScreen);
