import { MemberScreen } from '../../../../features/members/MemberDetail';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('administer', MemberScreen);
