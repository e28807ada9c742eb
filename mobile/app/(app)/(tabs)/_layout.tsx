import { Tabs } from 'expo-router/js-tabs';
import { coveredScreenLayout } from '../../../src/components/shell/covered-screens';
import { TabBar } from '../../../src/components/shell/tab-bar';
import { TopBar } from '../../../src/components/shell/top-bar';
import { useWideScreen } from '../../../src/components/ui';
import { InTabsContext } from '../../../src/components/ui/screen-frame';

export default function TabsLayout() {
  const wide = useWideScreen();
  return (
    <InTabsContext value>
      {!wide && <TopBar />}
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={coveredScreenLayout}
        tabBar={() => !wide && <TabBar />}
      />
    </InTabsContext>
  );
}
