import { requirePermission } from '../../../features/shell/require-permission';
import { NewScheduleScreen } from '../../../features/tasks/NewTaskScreen';

export default requirePermission('createTasks', NewScheduleScreen);
