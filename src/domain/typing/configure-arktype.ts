import { configure } from 'arktype/config';

// Compiling validators needs `new Function`, which the browser's content security policy forbids. This has
// to run before arktype itself is loaded, so import it first.
configure({ jitless: true });
