import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../theme';
import { navigationTheme } from '../theme/adapters';
import type { StackParams } from './routes';

export const Root = createStackNavigator<StackParams>();

/** Its children are `Root.Screen`s. */
export function RootStack({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const navigatorTheme = useMemo(() => navigationTheme(theme), [theme]);
  const reducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={navigatorTheme} documentTitle={{ enabled: false }}>
      <Root.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: reducedMotion ? 'none' : undefined,
        }}
      >
        {children}
      </Root.Navigator>
    </NavigationContainer>
  );
}
