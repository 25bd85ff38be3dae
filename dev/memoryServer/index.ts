import { createRecords, type MemoryRecords } from './records';
import { createRouter, type Router } from './router';
import { addAccountRoutes } from './routes/accounts';
import { addBuildingRoutes } from './routes/buildings';
import { addDispatchRoutes } from './routes/dispatch';
import { addJobRoutes } from './routes/jobs';
import { addSiteRoutes } from './routes/site';
import { addStatementRoutes } from './routes/statements';
import { addSupplierRoutes } from './routes/suppliers';
import { addWorkRoutes } from './routes/work';
import { createSocketServer, type SocketServer } from './sockets';

export * from './builders';
export * from './siteBuilders';
export * from './statementBuilders';
export * from './workBuilders';
export { HttpError, NetworkError } from './router';

export interface MemoryServer extends Router, SocketServer {
  records: MemoryRecords;
}

/** A server for screen tests. It stores and returns records, and enforces none of the real server's rules. */
export function createMemoryServer(initialRecords: Partial<MemoryRecords> = {}): MemoryServer {
  const router = createRouter();
  const records = createRecords(initialRecords);
  addAccountRoutes(router, records);
  addBuildingRoutes(router, records);
  addSupplierRoutes(router, records);
  addJobRoutes(router, records);
  addDispatchRoutes(router, records);
  addSiteRoutes(router, records);
  addWorkRoutes(router, records);
  addStatementRoutes(router, records);
  return { ...router, ...createSocketServer(), records };
}
