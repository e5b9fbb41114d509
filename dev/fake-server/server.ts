import { http } from 'msw';
import { setupServer } from 'msw/node';

import { attendanceHandlers } from './handlers/attendance';
import { bundleHandlers } from './handlers/bundles';
import { dashboardHandlers } from './handlers/dashboards';
import { deviceHandlers } from './handlers/devices';
import { financeHandlers } from './handlers/finance';
import { inventoryHandlers } from './handlers/inventory';
import { meetingHandlers } from './handlers/meetings';
import { notificationHandlers } from './handlers/notifications';
import { letterHandlers } from './handlers/letters';
import { payrollHandlers } from './handlers/payroll';
import { peopleHandlers } from './handlers/people';
import { projectHandlers } from './handlers/projects';
import { requestHandlers } from './handlers/requests';
import { timesheetHandlers } from './handlers/timesheets';
import { todoHandlers } from './handlers/todos';
import { getApiUrl, type HttpMethod } from './replies';

/** Canned replies with no business rules. A test overrides one with `fakeServer.use(replyWith(…))`. */
export const fakeServer = setupServer(
  ...attendanceHandlers,
  ...bundleHandlers,
  ...dashboardHandlers,
  ...deviceHandlers,
  ...financeHandlers,
  ...inventoryHandlers,
  ...meetingHandlers,
  ...notificationHandlers,
  ...letterHandlers,
  ...payrollHandlers,
  ...peopleHandlers,
  ...projectHandlers,
  ...requestHandlers,
  ...timesheetHandlers,
  ...todoHandlers,
);

/** Starts the server for the calling test file. A request without a handler fails and never reaches a network. */
export function setUpFakeServer(): void {
  beforeAll(() => fakeServer.listen({ onUnhandledRequest: 'error' }));
  afterEach(() => fakeServer.resetHandlers());
  afterAll(() => fakeServer.close());
}

export interface RecordedRequest {
  /** The parsed JSON body, or null for any other. */
  body: unknown;
  query: Record<string, string>;
  authorization: string | null;
}

/** Returns an array that collects the matching requests. Call it after the `fakeServer.use` that answers them. */
export function recordRequests(method: HttpMethod, path: string): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  fakeServer.use(
    http[method](getApiUrl(path), async ({ request }) => {
      requests.push({
        body: await request
          .clone()
          .json()
          .catch(() => null),
        query: Object.fromEntries(new URL(request.url).searchParams),
        authorization: request.headers.get('Authorization'),
      });
    }),
  );
  return requests;
}
