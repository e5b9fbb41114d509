export * from './handlers/attendance';
export * from './handlers/dashboards';
export * from './handlers/inventory';
export * from './handlers/people';
export * from './handlers/requests';
export * from './replies';
export * from './server';
