import type { Estimation, ProjectOption, Task, TaskHours } from '@crewfold/api-client';

import { replyWith, replyWithPage } from '../replies';

export function createProjectTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    projectId: 'project-1',
    projectName: 'Marina Tower',
    title: 'Fix brackets',
    description: '',
    status: 'open',
    assigneeId: 'employee-1',
    assigneeName: 'Omar Saleh',
    dueDate: null,
    ...overrides,
  };
}

export function createTaskEstimation(overrides: Partial<Estimation> = {}): Estimation {
  return {
    id: 'estimation-1',
    reference: 'EST-0001',
    taskId: 'task-1',
    taskTitle: 'Fix brackets',
    projectName: 'Marina Tower',
    customer: 'Marina Heights',
    authorName: 'Daniel Reyes',
    lines: [
      { kind: 'material', desc: 'Bracket', qty: 10, rate: 50, amount: 500 },
      { kind: 'labour', desc: 'Fixer', qty: 5, rate: 100, amount: 500 },
    ],
    overheadPct: 10,
    notes: '',
    subtotal: 1000,
    overheadAmount: 100,
    total: 1100,
    status: 'draft',
    sentAt: null,
    createdAt: '2027-03-01T09:00:00+04:00',
    ...overrides,
  };
}

export const projectHandlers = [
  replyWithPage<ProjectOption>('/projects/options', [{ id: 'project-1', name: 'Marina Tower' }]),
  replyWithPage('/tasks', [createProjectTask()]),
  replyWith('get', '/tasks/:id', createProjectTask()),
  replyWith<TaskHours>('get', '/tasks/:id/hours', { totalHours: 0, people: [] }),
  replyWithPage('/estimations', [createTaskEstimation()]),
  replyWith('get', '/estimations/:id', createTaskEstimation()),
  replyWith('get', '/estimations/:id/document', { html: '<h1>Estimation</h1>', fileName: 'estimation-est-0001.pdf' }),
];
