export type { Category, CategoryId, Sign, UnitId } from './categories';
export { CATEGORIES, categoryById } from './categories';
export { convert, convertChecked } from './convert';
export { formatInParts, formatQuantity } from './print';
export type { Unit } from './units';
export { allUnits, isUnitId, titleOf, unitById, unitBySymbol, unitsOf } from './units';
export { searchUnits } from './search';
