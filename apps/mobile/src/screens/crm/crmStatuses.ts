import type { Lead, Opportunity } from '@crewfold/api-client';

import type { StatusPillProps } from '../../components';

export type Stage = Opportunity['stage'];

export const LEAD_STATUSES: Record<Lead['status'], StatusPillProps> = {
  new: { label: 'New', accent: 'blue' },
  contacted: { label: 'Contacted', accent: 'warning' },
  qualified: { label: 'Qualified', accent: 'primary' },
  converted: { label: 'Converted', accent: 'success' },
  lost: { label: 'Lost', accent: 'slate' },
};

export const STAGES: Record<Stage, StatusPillProps> = {
  prospect: { label: 'Prospect', accent: 'blue' },
  proposal: { label: 'Proposal', accent: 'primary' },
  negotiation: { label: 'Negotiation', accent: 'warning' },
  won: { label: 'Won', accent: 'success' },
  lost: { label: 'Lost', accent: 'slate' },
};

export const STAGE_KEYS = Object.keys(STAGES) as Stage[];
