import { TemplatesScreen } from '../../../../features/forms/builder/TemplatesScreen';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('manageTemplates', TemplatesScreen);
