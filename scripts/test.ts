// Everything that `npm test` checks, quickest first.
import { run } from './run';

run('prettier --check --log-level warn .');
run('npm run -s types');
run('npm run -s lint');
run('jest --maxWorkers=2');
run('npm run -s hermes');
run('npm run -s e2e');
run('tsx scripts/export-phones.ts');
console.log('All checks passed.');
