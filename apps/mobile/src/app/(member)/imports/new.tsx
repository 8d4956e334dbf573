import { createLazyScreen } from '../../../features/shell/lazy-screen';
import { requirePermission } from '../../../features/shell/require-permission';

const WizardScreen = createLazyScreen('WizardScreen', () => import('../../../features/imports/wizard/WizardScreen'));

export default requirePermission('createTasks', WizardScreen);
