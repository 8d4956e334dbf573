import { InviteScreen } from '../../../../features/members/InviteScreen';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('administer', InviteScreen);
