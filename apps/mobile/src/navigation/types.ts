import type { CompositeScreenProps, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { STACKS } from './stacks';
import type { TABS } from './tabs';

export type TabParamList = { [Name in keyof typeof TABS]: (typeof TABS)[Name]['params'] };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & { [Name in keyof typeof STACKS]: (typeof STACKS)[Name]['params'] };

export type RootNavigation = StackNavigationProp<RootStackParamList>;

/** The props of a screen in a domain's stack. Its `navigation` reaches that stack's routes and every other stack. */
export type DomainScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<StackScreenProps<ParamList, Name>, StackScreenProps<RootStackParamList>>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
