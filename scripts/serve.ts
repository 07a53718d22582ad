// The `medical-expense-claim` command. The build bundles it into dist, beside the app that it serves.
import { join } from 'node:path';

import { serveFolder } from './server';

const DEFAULT_PORT = 8417;

async function main(): Promise<void> {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${process.env.PORT}".`);
  }
  const { url } = await serveFolder(join(__dirname, 'web'), port);
  console.log(`Medical Expense Claim is running at ${url}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  // Another port is never chosen silently: a browser keeps its data by address, so the app would look empty.
  const taken = 'The port is in use. Stop what uses it, or set PORT (each port keeps its own receipts).';
  console.error(error.code === 'EADDRINUSE' ? taken : error.message);
  process.exitCode = 1;
});
