import { PaywallScreen } from '../screens/account/PaywallScreen';
import { UnsentWorkScreen } from '../screens/sync/UnsentWorkScreen';
import { Root, RootStack } from './RootStack';

/** Without a plan, a user can still see what their phone could not send. */
export const PaywallNavigator = () => (
  <RootStack>
    <Root.Screen name="Paywall" component={PaywallScreen} />
    <Root.Screen name="UnsentWork" getComponent={() => UnsentWorkScreen} />
  </RootStack>
);
