import { createTaskSchema, type Priority, type TaskAction } from '@trm/domain/tasks/schemas';
import { createTask, performTaskAction } from '@trm/server/tasks/commands';
import { getRelativeInstant, writeAs, type Demo } from './demo';
import type { PersonKey } from './people';

interface DemoTask {
  title: string;
  description?: string;
  priority?: Priority;
  assignee: PersonKey;
  dueInHours: number;
  template?: keyof Demo['templates'];
  actions?: TaskAction[];
}

const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Count oat milk',
    description: 'The till says 14 cartons. Check the cold room too.',
    assignee: 'ana',
    dueInHours: 3,
    template: 'stockCount',
  },
  { title: 'Take down last week’s window offer', assignee: 'ana', dueInHours: -2 },
  {
    title: 'Count espresso beans',
    assignee: 'ana',
    dueInHours: 24,
    template: 'stockCount',
    actions: [
      { type: 'submit', values: { shelf: 6, stockroom: 0, condition: 'Good' } },
      { type: 'return', attempt: 1, comment: 'A delivery came this morning. Please count the stockroom again.' },
    ],
  },
  {
    title: 'Pull the recalled hummus',
    description: 'All 200 g tubs from batch H-2207. Keep them in the returns crate.',
    priority: 'high',
    assignee: 'ben',
    dueInHours: 2,
    actions: [{ type: 'start' }],
  },
  {
    title: 'Check the dairy fridge after its repair',
    assignee: 'tomasz',
    dueInHours: 4,
    template: 'fridgeTemperatures',
    actions: [
      {
        type: 'submit',
        values: { fridge: 8.5, freezer: -20, seals: true },
        notes: { fridge: 'Still warm. I moved the milk to the cold room.' },
      },
    ],
  },
  {
    title: 'Count paper cups',
    assignee: 'hana',
    dueInHours: 26,
    template: 'stockCount',
    actions: [{ type: 'submit', values: { shelf: 120, stockroom: 1000, condition: 'Good' } }],
  },
  { title: 'Publish next week’s rota', priority: 'high', assignee: 'maria', dueInHours: 5 },
  { title: 'Spot-check the cheese counter', assignee: 'maria', dueInHours: 25, template: 'fridgeTemperatures' },
  { title: 'Count gift cards', assignee: 'maria', dueInHours: 96, template: 'stockCount' },
];

export async function seedTasks(demo: Demo): Promise<void> {
  for (const { assignee, dueInHours, template, actions = [], ...content } of DEMO_TASKS) {
    const input = createTaskSchema.parse({
      ...content,
      assigneeId: demo.memberIds[assignee],
      dueAt: getRelativeInstant(dueInHours),
      templateId: template && demo.templates[template].id,
    });
    const task = await writeAs(demo, 'maria', getRelativeInstant(-24), (write) => createTask(write, input));
    for (const [index, action] of actions.entries()) {
      const actor = action.type === 'return' ? 'maria' : assignee;
      await writeAs(demo, actor, getRelativeInstant(index - 3), (write) => performTaskAction(write, task.id, action));
    }
  }
}
