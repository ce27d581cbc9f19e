import { writeFileSync } from 'node:fs';
import { ROUTES } from '../../src/services/catalogue';
import { completeRoute } from './complete';

// A field a line keeps the file short and a corrected figure easy to review.
const entries = ROUTES.map(completeRoute).map((route) => {
  const fields = Object.entries(route).map(
    ([key, value]) => `    "${key}": ${JSON.stringify(value)}`,
  );
  return `  {\n${fields.join(',\n')}\n  }`;
});

writeFileSync('assets/routes.json', `[\n${entries.join(',\n')}\n]\n`);
console.log(`Recomputed ${entries.length} routes.`);
