import type { z } from 'zod';
import type { templateInputSchema } from './schemas';

/** Templates that a creator can start from. */
export const STARTER_TEMPLATES = {
  openingChecks: {
    name: 'Opening checks',
    fields: [
      {
        id: 'exits',
        label: 'Fire exits are clear and unlocked',
        type: 'yes_no',
        mandatory: true,
        expectedAnswer: true,
      },
      { id: 'float', label: 'Cash float in the till', type: 'number', mandatory: true, min: 0 },
      {
        id: 'equipment',
        label: 'Switched on and working',
        type: 'multi_choice',
        options: ['Lights', 'Card reader', 'Receipt printer'],
      },
      { id: 'shopfront', label: 'Photo of the shop front', type: 'photo' },
      { id: 'remarks', label: 'Anything to report', type: 'text' },
    ],
  },
  stockCount: {
    name: 'Stock count',
    fields: [
      { id: 'shelf', label: 'Units on the shelf', type: 'number', mandatory: true, min: 0 },
      { id: 'stockroom', label: 'Units in the stockroom', type: 'number', mandatory: true, min: 0 },
      {
        id: 'condition',
        label: 'Condition',
        type: 'single_choice',
        mandatory: true,
        options: ['Good', 'Damaged', 'Out of date'],
        expectedOptions: ['Good'],
      },
      { id: 'expiry', label: 'Earliest use-by date', type: 'date' },
      { id: 'photo', label: 'Photo of the shelf', type: 'photo' },
    ],
  },
  fridgeTemperatures: {
    name: 'Fridge temperatures',
    fields: [
      { id: 'fridge', label: 'Fridge (°C)', type: 'number', mandatory: true, expectedMin: 0, expectedMax: 5 },
      { id: 'freezer', label: 'Freezer (°C)', type: 'number', mandatory: true, expectedMax: -18 },
      { id: 'seals', label: 'Doors close and seals are intact', type: 'yes_no', mandatory: true, expectedAnswer: true },
    ],
  },
} satisfies Record<string, z.input<typeof templateInputSchema>>;
