import { requirePermission } from '../../../../features/shell/require-permission';
import { SitesScreen } from '../../../../features/sites/SitesScreen';

export default requirePermission('administer', SitesScreen);
