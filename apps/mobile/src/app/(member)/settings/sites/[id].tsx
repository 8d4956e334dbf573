import { requirePermission } from '../../../../features/shell/require-permission';
import { SiteScreen } from '../../../../features/sites/SiteScreen';

export default requirePermission('administer', SiteScreen);
