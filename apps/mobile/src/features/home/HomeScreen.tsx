import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Activity, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Tab, TabBar } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useIsKeyboardOpen } from '../../ui/use-is-keyboard-open';
import { createVisibleEntriesAtom } from '../shell/visibility';
import { useActor, useOrganisation } from '../sync/records';
import { HOME_TABS, type HomeTab } from './tabs';

const visibleTabsAtom = createVisibleEntriesAtom(HOME_TABS);

function CountedTab({ tab, isSelected }: { tab: HomeTab; isSelected: boolean }): ReactNode {
  const count = useAtomValue(tab.countAtom);
  return (
    <Tab label={tab.label} count={count} isSelected={isSelected} onPress={() => router.setParams({ tab: tab.id })} />
  );
}

/** Mounts when first selected and then stays mounted, so that returning to a tab does not build its list again. */
function TabPanel({ tab, isSelected }: { tab: HomeTab; isSelected: boolean }): ReactNode {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  if (!wasSelected) return null;
  return (
    <Activity mode={isSelected ? 'visible' : 'hidden'}>
      <View role="tabpanel" aria-label={tab.label} style={layoutStyles.fill}>
        {tab.content}
      </View>
    </Activity>
  );
}

export function HomeScreen(): ReactNode {
  const { tab: tabId } = useLocalSearchParams<{ tab?: string }>();
  const tabs = useAtomValue(visibleTabsAtom);
  const selectedTab = tabs.find(({ id }) => id === tabId) ?? tabs[0];
  const isKeyboardOpen = useIsKeyboardOpen();
  // Tablets are shared, so Home always says who is signed in.
  const signedInName = (
    <Text tone="faint" numberOfLines={1} style={styles.signedInName}>
      {useActor().name}
    </Text>
  );

  return (
    <Screen
      title={useOrganisation().name}
      layout="fill"
      onBack={null}
      hidesHeader={isKeyboardOpen}
      headerActions={signedInName}
    >
      {!isKeyboardOpen && (
        <TabBar>
          {tabs.map((tab) => (
            <CountedTab key={tab.id} tab={tab} isSelected={tab === selectedTab} />
          ))}
        </TabBar>
      )}
      {tabs.map((tab) => (
        <TabPanel key={tab.id} tab={tab} isSelected={tab === selectedTab} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ signedInName: { maxWidth: '40%', paddingRight: SPACE.sm } });
