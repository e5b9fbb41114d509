import type { RequestSummary } from '@crewfold/api-client';

import type { DetailItem, IconName } from '../../components';
import type { AccessRule } from '../../constants/access';
import type { Accent } from '../../constants/theme';
import type { Format } from '../../hooks';
import type { RootNavigation } from '../../navigation/types';

export interface RequestDescription {
  /** What is asked for, such as "Annual leave". */
  title: string;
  icon: IconName;
  accent: Accent;
  /** Follows the dates in a list, such as "3 days". */
  extent: string;
  /** The kind's own rows on the detail screen. */
  details: DetailItem[];
}

/** What the shared list, detail and decision components need to know about one kind of request. */
export interface RequestKindDefinition {
  kind: RequestSummary['kind'];
  label: string;
  access: AccessRule;
  /** The kind's entry in the "New request" sheet. */
  form: { description: string; icon: IconName; accent: Accent; open: (navigation: RootNavigation) => void };
  describe: (request: RequestSummary, format: Format) => RequestDescription;
  approve: (id: string) => Promise<unknown>;
  refuse: (id: string, body: { reason: string }) => Promise<unknown>;
  cancel: (id: string) => Promise<unknown>;
}

/** The Requests tab's segments: "My requests" and "Approvals". */
export type RequestScope = 'own' | 'team';
export type RequestsTabParams = { scope: RequestScope } | undefined;
