import type { z } from 'zod';
import type { templateInputSchema } from '../forms/schemas';
import type { createRequestTypeSchema } from './request-types';

type DefaultRequestType = Omit<z.input<typeof createRequestTypeSchema>, 'templateId'> & {
  template: z.input<typeof templateInputSchema>;
};

/** The request types that every new organisation starts with. */
export const DEFAULT_REQUEST_TYPES: DefaultRequestType[] = [
  {
    name: 'Leave',
    hasDateRange: true,
    isLeave: true,
    template: { name: 'Leave request', fields: [{ id: 'reason', label: 'Reason', type: 'text' }] },
  },
  {
    name: 'Action approval',
    template: {
      name: 'Action approval request',
      fields: [
        { id: 'action', label: 'What do you want to do?', type: 'text', mandatory: true },
        { id: 'reason', label: 'Reason', type: 'text' },
      ],
    },
  },
  {
    name: 'Petty cash',
    hasAmount: true,
    template: {
      name: 'Petty cash request',
      fields: [
        { id: 'purpose', label: 'Purpose', type: 'text', mandatory: true },
        { id: 'receipt', label: 'Receipt', type: 'photo' },
      ],
    },
  },
];
