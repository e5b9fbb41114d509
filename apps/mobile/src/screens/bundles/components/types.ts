import type { BundleItem, BundleKind } from '@crewfold/api-client';

import type { BundlesStackParamList } from '../../../navigation/BundlesStack';
import type { DomainScreenProps } from '../../../navigation/types';

export type ItemNavigation = DomainScreenProps<BundlesStackParamList, 'BundleItem'>['navigation'];

/** What the parts of the item screen take. */
export interface ItemPartProps {
  kind: BundleKind;
  item: BundleItem;
  navigation: ItemNavigation;
}
