import { SchedulesScreen } from '../../../features/schedules/SchedulesScreen';
import { requirePermission } from '../../../features/shell/require-permission';

export default requirePermission('reviewTasks', SchedulesScreen);
