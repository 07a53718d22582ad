import { deepStrictEqual } from 'node:assert';

import { canRunHermes, runOnHermes } from '../../dev/hermes';

if (canRunHermes) {
  const results = JSON.parse(runOnHermes('test/hermes/checks.ts'));
  for (const { name, got, want } of results) deepStrictEqual({ [name]: got }, { [name]: want });
  console.log(`Hermes: ${results.length} passed, 0 failed`);
} else {
  console.log('Hermes: skipped, because the VM has no build for this processor');
}
