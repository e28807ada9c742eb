import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../../src/components/shell/tab-bar';
import { TopBar } from '../../../src/components/shell/top-bar';
import { useWideScreen } from '../../../src/components/ui';
import { InTabsContext } from '../../../src/components/ui/screen-frame';
import { HiddenUnlessCurrent } from '../../../src/components/shell/hidden-unless-current';

export default function TabsLayout() {
  const wide = useWideScreen();
  return (
    <InTabsContext value>
      {!wide && <TopBar />}
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <HiddenUnlessCurrent>{children}</HiddenUnlessCurrent>}
        tabBar={() => !wide && <TabBar />}
      />
    </InTabsContext>
  );
}
