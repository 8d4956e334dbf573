import { ScheduleScreen } from '../../../../features/schedules/ScheduleDetail';
import { requirePermission } from '../../../../features/shell/require-permission';

export default requirePermission('reviewTasks', ScheduleScreen);
