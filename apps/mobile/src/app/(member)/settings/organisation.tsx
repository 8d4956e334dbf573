import { OrganisationScreen } from '../../../features/settings/OrganisationScreen';
import { requirePermission } from '../../../features/shell/require-permission';

export default requirePermission('administer', OrganisationScreen);
