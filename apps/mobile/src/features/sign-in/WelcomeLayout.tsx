import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '../../ui/Banner';
import { Column, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACE, useAppTheme } from '../../ui/theme';
import { sessionNoticeAtom } from './session';

/** A sheet on a clipboard: the frame of the screens that come before Home. */
export function WelcomeLayout({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  const { colors, board } = useAppTheme();
  const notice = useAtomValue(sessionNoticeAtom);
  return (
    <SafeAreaView role="main" style={[layoutStyles.fill, { backgroundColor: colors.surfaceVariant }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View style={[styles.board, { backgroundColor: board.background }]}>
          <Column style={[styles.sheet, { backgroundColor: colors.background }]}>
            <Text variant="headlineSmall" role="heading">
              {title}
            </Text>
            <Text tone="faint">{message}</Text>
            {notice !== null && <Banner tone="warning" message={notice} />}
            {children}
          </Column>
          <View style={[styles.clipRing, { borderColor: colors.primary }]} />
          <View style={[styles.clip, { backgroundColor: colors.primary }]} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.md, paddingTop: 40 },
  board: { width: '100%', maxWidth: 460, padding: SPACE.md, paddingTop: 28, borderRadius: 2 * CORNER_RADIUS },
  sheet: { padding: SPACE.xl, paddingTop: 40, borderRadius: 2 },
  clip: { position: 'absolute', top: 6, alignSelf: 'center', width: 136, height: 34, borderRadius: CORNER_RADIUS },
  clipRing: {
    position: 'absolute',
    top: -20,
    alignSelf: 'center',
    width: 44,
    height: 44,
    borderWidth: 10,
    borderRadius: 22,
  },
});
