import { usePathname } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layoutStyles } from '../../ui/layout';
import { CountBadge } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DESTINATIONS, type Destination } from './destinations';
import { openTopLevelScreen } from './navigation';
import { createVisibleEntriesAtom } from './visibility';

const visibleDestinationsAtom = createVisibleEntriesAtom(DESTINATIONS);
const zeroAtom = atom(0);

interface NavigationItemProps {
  destination: Destination;
  isCurrent: boolean;
  isRail: boolean;
}

function NavigationItem({ destination, isCurrent, isRail }: NavigationItemProps): ReactNode {
  const { path, label, icon: Icon, countAtom = zeroAtom } = destination;
  const { board } = useAppTheme();
  const count = useAtomValue(countAtom);
  return (
    <Touchable
      role="link"
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => openTopLevelScreen(path)}
      style={[styles.item, !isRail && layoutStyles.fill]}
    >
      <View style={[styles.icon, isCurrent && { backgroundColor: board.foreground }]}>
        <Icon color={isCurrent ? board.background : board.foreground} size={22} />
        <View style={styles.badge}>{count > 0 && <CountBadge count={count} />}</View>
      </View>
      <Text variant="labelSmall" numberOfLines={1} adjustsFontSizeToFit style={{ color: board.foreground }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A rail on a tablet, a bottom bar on a phone. */
export function NavigationBar({ isRail }: { isRail: boolean }): ReactNode {
  const { board } = useAppTheme();
  const pathname = usePathname();
  const destinations = useAtomValue(visibleDestinationsAtom);
  const currentPath = destinations.filter(({ path }) => pathname.startsWith(path)).at(-1)?.path;
  const items = destinations.map((destination) => (
    <NavigationItem
      key={destination.path}
      destination={destination}
      isCurrent={destination.path === currentPath}
      isRail={isRail}
    />
  ));

  return (
    <SafeAreaView
      role="navigation"
      edges={['left', 'bottom', isRail ? 'top' : 'right']}
      style={{ backgroundColor: board.background }}
    >
      {isRail ? (
        <ScrollView contentContainerStyle={styles.rail}>{items}</ScrollView>
      ) : (
        <View style={layoutStyles.row}>{items}</View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { width: 84, gap: SPACE.sm, paddingVertical: SPACE.xs },
  item: { alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  icon: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: CORNER_RADIUS },
  badge: { position: 'absolute', top: -5, left: 28 },
});
