import Ellipsis from '@lucide/icons/icons/ellipsis';
import { usePathname } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { CountBadge } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACE, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DESTINATIONS, type Destination } from './destinations';
import { openTopLevelScreen } from './navigation';
import { createVisibleEntriesAtom } from './visibility';

const MAX_BOTTOM_BAR_ITEMS = 5;

const visibleDestinationsAtom = createVisibleEntriesAtom(DESTINATIONS);
const zeroAtom = atom(0);

interface NavigationItemProps extends Pick<Destination, 'label' | 'icon' | 'countAtom'> {
  isCurrent: boolean;
  isRail: boolean;
  onPress: () => void;
}

function NavigationItem({
  label,
  icon,
  countAtom = zeroAtom,
  isCurrent,
  isRail,
  onPress,
}: NavigationItemProps): ReactNode {
  const { board } = useAppTheme();
  const count = useAtomValue(countAtom);
  return (
    <Touchable
      role="link"
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, !isRail && layoutStyles.fill]}
    >
      <View style={[styles.icon, isCurrent && { backgroundColor: board.foreground }]}>
        <Icon icon={icon} color={isCurrent ? board.background : board.foreground} size={22} />
        <View style={styles.badge}>{count > 0 && <CountBadge count={count} />}</View>
      </View>
      <Text variant="labelSmall" numberOfLines={1} adjustsFontSizeToFit style={{ color: board.foreground }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Holds the destinations that do not fit in the bottom bar. */
function MoreItem({ destinations, isCurrent }: { destinations: Destination[]; isCurrent: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openDestination = (path: string): void => {
    setIsOpen(false);
    openTopLevelScreen(path);
  };
  return (
    <>
      <NavigationItem
        label="More"
        icon={Ellipsis}
        isCurrent={isCurrent}
        isRail={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="More" closeLabel="Close" onClose={() => setIsOpen(false)}>
          <View>
            {destinations.map(({ path, label, icon }) => (
              <ListRow key={path} title={label} icon={icon} onPress={() => openDestination(path)} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

/** A rail on a tablet, a bottom bar on a phone. */
export function NavigationBar({ isRail }: { isRail: boolean }): ReactNode {
  const { board } = useAppTheme();
  const pathname = usePathname();
  const destinations = useAtomValue(visibleDestinationsAtom);
  const currentPath = destinations
    .filter(({ path, relatedPath }) => pathname.startsWith(path) || pathname === relatedPath)
    .at(-1)?.path;
  const shownCount = isRail || destinations.length <= MAX_BOTTOM_BAR_ITEMS ? Infinity : MAX_BOTTOM_BAR_ITEMS - 1;
  const overflow = destinations.slice(shownCount);
  const items = (
    <>
      {destinations.slice(0, shownCount).map(({ path, ...destination }) => (
        <NavigationItem
          key={path}
          {...destination}
          isCurrent={path === currentPath}
          isRail={isRail}
          onPress={() => openTopLevelScreen(path)}
        />
      ))}
      {overflow.length > 0 && (
        <MoreItem destinations={overflow} isCurrent={overflow.some(({ path }) => path === currentPath)} />
      )}
    </>
  );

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
