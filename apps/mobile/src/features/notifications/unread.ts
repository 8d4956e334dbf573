import { atom } from 'jotai';

export const unreadCountAtom = atom(0);
