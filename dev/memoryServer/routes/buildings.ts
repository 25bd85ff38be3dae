import type { BuildingChanges, BuildingCounts, BuildingInput } from '../../../src/types/api';
import { buildBuilding } from '../builders';
import { addItem, getById, getPage, matchesSearch, removeById } from '../collections';
import type { MemoryRecords } from '../records';
import type { Router } from '../router';

export function addBuildingRoutes({ addRoute }: Router, records: MemoryRecords): void {
  addRoute('GET', '/buildings', ({ query }) =>
    getPage(
      records.buildings
        .filter(({ name, street, city }) => matchesSearch(query.search, name, street, city))
        .filter(({ duvri }) => query.withoutDuvri !== 'true' || duvri === null),
      query,
    ),
  );
  addRoute<BuildingInput>('POST', '/buildings', ({ body }) => addItem(records.buildings, buildBuilding(body)));
  addRoute('GET', '/buildings/{id}', ({ params }) => getById(records.buildings, params.id));
  addRoute<BuildingChanges>('PUT', '/buildings/{id}', ({ params, body }) =>
    Object.assign(getById(records.buildings, params.id), body),
  );
  addRoute('DELETE', '/buildings/{id}', ({ params }) => removeById(records.buildings, params.id));
  addRoute('GET', '/buildings/counts', (): BuildingCounts => ({
    total: records.buildings.length,
    withoutDuvri: records.buildings.filter(({ duvri }) => duvri === null).length,
  }));
}
