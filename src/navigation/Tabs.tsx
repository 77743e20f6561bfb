import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MoreScreen } from '../screens/account/MoreScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { QuotesScreen } from '../screens/quotes/QuotesScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Quotes" getComponent={() => QuotesScreen} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tab.Screen name="Expenses" getComponent={() => ExpensesScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
