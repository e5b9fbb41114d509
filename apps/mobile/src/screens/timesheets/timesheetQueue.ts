import { createGroupTimesheet, createTimesheetEntry } from '@crewfold/api-client';
import { z } from 'zod';

import { getRejectionReason, type QueueHandler, type QueueKind, type SendOutcome } from '../../services/queue';

/** The names are stored with the ids, so that a waiting item can be shown without a connection. */
export const workSchema = z.object({
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  taskId: z.string().nullable(),
  taskTitle: z.string().nullable(),
});

const commonFields = { work: workSchema, date: z.string(), note: z.string() };
const quickPayloadSchema = z.object({ ...commonFields, hours: z.number() });
const groupPayloadSchema = z.object({
  ...commonFields,
  entries: z.array(z.object({ employeeId: z.string(), hours: z.number() })),
});

export type QuickEntry = z.infer<typeof quickPayloadSchema>;
export type GroupEntry = z.infer<typeof groupPayloadSchema>;

export const quickEntryKind: QueueKind<QuickEntry> = {
  name: 'timesheet',
  getLabel: () => ({ singular: 'timesheet entry', plural: 'timesheet entries' }),
  payloadSchema: quickPayloadSchema,
};

export const groupEntryKind: QueueKind<GroupEntry> = {
  name: 'groupTimesheet',
  getLabel: () => ({ singular: 'team timesheet', plural: 'team timesheets' }),
  payloadSchema: groupPayloadSchema,
};

/** `refreshQueries` resolves before an item leaves the queue, so that its hours never go missing from the screen. */
export function createTimesheetHandlers(
  refreshQueries: () => Promise<void>,
): [QueueHandler<QuickEntry>, QueueHandler<GroupEntry>] {
  async function getOutcome(request: Promise<unknown>): Promise<SendOutcome> {
    let outcome: SendOutcome = { status: 'accepted' };
    try {
      await request;
    } catch (error) {
      const reason = getRejectionReason(error);
      if (reason === null) {
        throw error;
      }
      outcome = { status: 'rejected', reason };
    }
    await refreshQueries();
    return outcome;
  }

  return [
    {
      kind: quickEntryKind,
      send: ({ work: { projectId, taskId }, ...values }, { id, signal }) =>
        getOutcome(createTimesheetEntry({ id, projectId, taskId, ...values }, signal)),
    },
    {
      kind: groupEntryKind,
      send: ({ work: { projectId, taskId }, ...values }, { id, signal }) =>
        getOutcome(createGroupTimesheet({ id, projectId, taskId, ...values }, signal)),
    },
  ];
}
