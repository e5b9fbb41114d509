import type { StackNavigationOptions } from '@react-navigation/stack';

/** The `screenOptions` of every stack. `Screen` draws the header, and scrolls inside a card of fixed height. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
