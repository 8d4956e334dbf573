import { requirePermission } from '../../../features/shell/require-permission';
import { NewTaskScreen } from '../../../features/tasks/NewTaskScreen';

export default requirePermission('createTasks', NewTaskScreen);
