import { EditScheduleScreen } from '../../../../features/schedules/EditScheduleScreen';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('reviewTasks', EditScheduleScreen);
