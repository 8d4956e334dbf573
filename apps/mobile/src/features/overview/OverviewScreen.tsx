import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Tab, TabBar } from '../../ui/Tabs';
import { PettyCashOverview } from './PettyCashOverview';
import { TaskOverview } from './TaskOverview';

export default function OverviewScreen(): ReactNode {
  const [tab, setTab] = useState<'tasks' | 'petty-cash'>('tasks');
  return (
    <Screen
      title="Overview"
      layout="fill"
      onBack={null}
      headerActions={
        <>
          <Button variant="text" label="All tasks" onPress={() => router.push('/tasks')} />
          <Button variant="text" label="Results" onPress={() => router.push('/results')} />
        </>
      }
    >
      <TabBar>
        <Tab label="Tasks" isSelected={tab === 'tasks'} onPress={() => setTab('tasks')} />
        <Tab label="Petty cash" isSelected={tab === 'petty-cash'} onPress={() => setTab('petty-cash')} />
      </TabBar>
      {tab === 'tasks' ? <TaskOverview /> : <PettyCashOverview />}
    </Screen>
  );
}
