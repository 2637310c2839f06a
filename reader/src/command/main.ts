import { runRead } from './read';

process.exitCode = await runRead(process.argv.slice(2));
