import { createContext } from 'react';

/** The task shown beside the list. A context, so that opening a task renders two rows rather than the whole list. */
export const OpenTaskIdContext = createContext<string | null>(null);
