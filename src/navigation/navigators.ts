import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParamList, TabParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

export const Tab = createBottomTabNavigator<TabParamList>();
