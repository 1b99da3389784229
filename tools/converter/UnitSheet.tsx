import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Placard } from '@/components/ui/Placard';
import { Row, RowGroup } from '@/components/ui/Rows';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { searchUnits, titleOf, unitById, type Category, type Unit, type UnitId } from '@/lib/units';

/** One letter matches dozens of units, and the next few letters narrow them down. */
const MOST_FROM_ELSEWHERE = 8;

/** A search also reaches the other categories, so nobody has to know where a unit is filed. */
function unitsFor(query: string, category: Category): Unit[] {
  const elsewhere = query.trim() ? searchUnits(query).filter((unit) => unit.category !== category) : [];
  return [...searchUnits(query, category.id), ...elsewhere.slice(0, MOST_FROM_ELSEWHERE)];
}

type Props = { title: string; value: UnitId; onChange: (unit: UnitId) => void; onClose: () => void };

export function UnitSheet({ title, value, onChange, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [category] = useState(unitById(value).category);
  const units = unitsFor(query, category);
  const search = <SearchField label="Search all units" value={query} onChangeText={setQuery} />;
  return (
    <Sheet title={title} pinned={search} onClose={onClose}>
      {(close) =>
        units.length === 0 ? (
          <Placard
            icon="search-outline"
            title="No unit matches that"
            hint="Try its name or its symbol, such as “gallon” or “psi”."
          />
        ) : (
          <RowGroup>
            {units.map((unit) => (
              <Tappable
                key={unit.id}
                role="radio"
                aria-checked={unit.id === value}
                label={`${titleOf(unit)}, ${unit.symbol}`}
                onPress={() => {
                  onChange(unit.id);
                  close();
                }}
              >
                <Row title={titleOf(unit)} hint={unit.category === category ? undefined : unit.category.name}>
                  {unit.id === value && <Icon name="checkmark-circle" tone="accent" />}
                  <Text kind="strong" tone={unit.id === value ? 'accentInk' : 'quiet'}>
                    {unit.symbol}
                  </Text>
                </Row>
              </Tappable>
            ))}
          </RowGroup>
        )
      }
    </Sheet>
  );
}
