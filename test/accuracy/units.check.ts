import { readQuestion } from '@/lib/units/question';

import type { Check } from './reference';
import { readRows, worst } from './reference';

/** Asks every row as a user would on Home, and compares the first answer with GNU units. */
const check: Check = (folder) => {
  const rows = readRows(folder, 'units.csv');
  return ['name', 'symbol'].map((form) => {
    const questions = rows.map((row) => `${row.value} ${row[`from_${form}`]} to ${row[`to_${form}`]}`);
    const errors = questions.map((question, index) => {
      const outcome = readQuestion(question, '.');
      if (outcome?.kind !== 'answers') return Infinity;
      const expected = Number(rows[index].expected);
      return Math.abs(outcome.answers[0].result - expected) / (Math.abs(expected) || 1);
    });
    return {
      name: `Units, worst of ${rows.length} conversions asked by ${form}`,
      measured: worst(errors),
      limit: 1e-9,
      unit: 'relative',
      remark: questions[errors.indexOf(worst(errors))],
    };
  });
};

export default check;
