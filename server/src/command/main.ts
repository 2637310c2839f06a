#!/usr/bin/env node
import { OperatorError } from '../operator-error';

const USAGE = `Usage: otayori COMMAND

  serve [--lan]                 Run the server. --lan opens it to this network and prints a QR code.
  read [--each] FILE...         Read notices and print their items as JSON.
  backup [FILE]                 Write the database and all files to one archive. The server may be running.
  restore [--replace] FILE      Load an archive. The server must be stopped.
  link-device [MEMBER]          List the members, or give one a link that signs a new device in.

Settings are environment variables: see docs/running.md.`;

// Each command loads only what it needs.
const COMMANDS: Record<string, (args: string[]) => Promise<unknown>> = {
  serve: async (args) => (await import('./serve')).serve(args),
  async read(args) {
    process.exitCode = await (await import('@otayori/reader/command/read')).runRead(args);
  },
  backup: async (args) => (await import('./backup')).backup(args),
  restore: async (args) => (await import('./restore')).restoreArchive(args),
  'link-device': async (args) => (await import('./link-device')).linkDevice(args),
};

const [name = '', ...args] = process.argv.slice(2);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
const wantsHelp =
  name === 'help' || (name !== 'read' && [name, ...args].some((arg) => arg === '--help' || arg === '-h'));
try {
  if (wantsHelp) console.log(USAGE);
  else if (command) await command(args);
  else throw new OperatorError(name ? `There is no command "${name}".\n\n${USAGE}` : USAGE);
} catch (error) {
  const { code, message, syscall } = error as NodeJS.ErrnoException;
  const explainsItself = error instanceof OperatorError || code?.startsWith('ERR_PARSE_ARGS') || syscall;
  console.error(explainsItself ? message : error);
  process.exit(1);
}
