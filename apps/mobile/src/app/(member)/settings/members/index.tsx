import { MembersScreen } from '../../../../features/members/MembersScreen';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('administer', MembersScreen);
