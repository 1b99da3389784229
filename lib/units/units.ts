import type { Category, CategoryId, UnitId } from './categories';
import { CATEGORIES } from './categories';
import type { Scale } from './table/row';

export type Unit = Required<Scale> & {
  id: UnitId;
  symbol: string;
  name: string;
  category: Category;
  aliases: string[];
};

let byId: Map<string, Unit> | undefined;

function unitTable(): Map<string, Unit> {
  if (byId) return byId;
  byId = new Map();
  for (const category of CATEGORIES) {
    for (const [id, symbol, name, size, aliases] of category.rows) {
      const { factor, offset = 0, reciprocal = false } = typeof size === 'number' ? { factor: size } : size;
      byId.set(id, {
        id,
        symbol,
        name,
        category,
        factor,
        offset,
        reciprocal,
        aliases: aliases?.split(', ') ?? [],
      });
    }
  }
  return byId;
}

export const allUnits = (): Unit[] => Array.from(unitTable().values());

export const isUnitId = (id: unknown): id is UnitId => typeof id === 'string' && unitTable().has(id);

export const unitById = (id: UnitId): Unit => unitTable().get(id)!;

export const unitBySymbol = (symbol: string): Unit | undefined =>
  allUnits().find((unit) => unit.symbol === symbol);

/** The everyday ones come first. */
export const unitsOf = (category: CategoryId): Unit[] =>
  allUnits().filter((unit) => unit.category.id === category);

/** True if both are US measures, both imperial, or both metric kitchen measures. */
export function shareRegion(one: Unit, other: Unit): boolean {
  const [, region] = one.id.split('-');
  return region !== undefined && other.id.endsWith(`-${region}`);
}

/** The name as it starts a line. */
export const titleOf = ({ name }: Unit): string => name[0].toUpperCase() + name.slice(1);
