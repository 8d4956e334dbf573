import { lazy } from 'react';
import { requirePermission } from '../../../../features/shell/require-permission';

const BuilderScreen = lazy(() => import('../../../../features/forms/builder/BuilderScreen'));

export default requirePermission('manageTemplates', BuilderScreen);
