import { usePathname } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE, useAppTheme } from '../../ui/theme';
import { tableAtoms } from '../sync/records';
import { notifierPermissionAtom, useRequestPermission } from './permission';
import { createStoredAtom } from './stored-atom';

// Elsewhere the prompt would take a form's space on a phone.
const PROMPT_PATHS = ['/', '/inbox'];

const isAnsweredAtom = createStoredAtom('permission-prompt-answered', z.boolean().catch(false));

const shouldPromptAtom = atom(
  (get) =>
    get(notifierPermissionAtom) === 'undetermined' && !get(isAnsweredAtom) && get(tableAtoms.notification).size > 0,
);

/** Offers the system's permission prompt once, when the member's first notification shows what it is for. */
export function PermissionPrompt(): ReactNode {
  const { tones } = useAppTheme();
  const setIsAnswered = useSetAtom(isAnsweredAtom);
  const requestPermission = useRequestPermission();
  const pathname = usePathname();
  if (!useAtomValue(shouldPromptAtom) || !PROMPT_PATHS.includes(pathname)) return null;

  const dismissPrompt = (): void => setIsAnswered(() => true);
  const acceptPrompt = (): void => {
    requestPermission();
    dismissPrompt();
  };
  return (
    <Row wrap style={[styles.prompt, { backgroundColor: tones.info.background }]}>
      <Text tone="info" style={styles.message}>
        Get an alert when work arrives, and a reminder the day before it’s due.
      </Text>
      <Row>
        <Button variant="text" label="Not now" onPress={dismissPrompt} />
        <Button label="Turn on alerts" onPress={acceptPrompt} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { justifyContent: 'flex-end', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  message: { flexGrow: 1, flexBasis: 280 },
});
