import { createLazyScreen } from '../../../../features/shell/lazy-screen';
import { requirePermission } from '../../../../features/shell/require-permission';

const BuilderScreen = createLazyScreen(
  'BuilderScreen',
  () => import('../../../../features/forms/builder/BuilderScreen'),
);

export default requirePermission('manageTemplates', BuilderScreen);
