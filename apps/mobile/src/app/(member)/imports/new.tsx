import { lazy } from 'react';
import { requirePermission } from '../../../features/shell/require-permission';

const WizardScreen = lazy(() => import('../../../features/imports/wizard/WizardScreen'));

export default requirePermission('createTasks', WizardScreen);
