import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TabPanel } from '../../ui/TabPanel';
import { Tab, TabBar } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useIsKeyboardOpen } from '../../ui/use-is-keyboard-open';
import { createVisibleEntriesAtom } from '../shell/visibility';
import { useActor, useOrganisation } from '../sync/records';
import { HOME_TABS, type HomeTab } from './tabs';
import { useTabParameter } from './use-tab-parameter';

const visibleTabsAtom = createVisibleEntriesAtom(HOME_TABS);

interface CountedTabProps {
  tab: HomeTab;
  isSelected: boolean;
  onSelect: (tabId: string) => void;
}

function CountedTab({ tab, isSelected, onSelect }: CountedTabProps): ReactNode {
  const count = useAtomValue(tab.countAtom);
  return <Tab label={tab.label} count={count} isSelected={isSelected} onPress={() => onSelect(tab.id)} />;
}

export function HomeScreen(): ReactNode {
  const [tabId, setTabId] = useTabParameter();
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
            <CountedTab key={tab.id} tab={tab} isSelected={tab === selectedTab} onSelect={setTabId} />
          ))}
        </TabBar>
      )}
      <View style={layoutStyles.fill}>
        {tabs.map((tab) => (
          <TabPanel key={tab.id} label={tab.label} isSelected={tab === selectedTab}>
            {tab.content}
          </TabPanel>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ signedInName: { maxWidth: '40%', paddingRight: SPACE.sm } });
