import { RequestTypesScreen } from '../../../../features/requests/types/RequestTypesScreen';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('administer', RequestTypesScreen);
