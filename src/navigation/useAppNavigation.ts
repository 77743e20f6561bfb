import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StackParams } from './routes';

/** The root stack, from any screen or tab. */
export const useAppNavigation = () => useNavigation<StackNavigationProp<StackParams>>();
