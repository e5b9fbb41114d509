import type { Notice } from '@crewfold/api-client';

import { replyWith, replyWithNoContent, replyWithPage } from '../replies';

export function createNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-1',
    title: 'Layla Haddad invited you to Handover review',
    body: 'Monday 8 March, 14:00 to 15:00',
    target: 'meeting',
    targetId: 'meeting-1',
    createdAt: '2027-03-01T05:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export const notificationHandlers = [
  replyWithPage<Notice>('/notices', []),
  replyWith<Notice>('post', '/notices/:id/read', createNotice({ readAt: '2027-03-01T06:00:00Z' })),
  replyWithNoContent('post', '/notices/read'),
];
