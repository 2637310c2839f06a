import { json } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { webLink } from '@otayori/core/links';
import { renderUnicodeCompact } from 'uqr';
import type { ListedMember } from '../devices/operator-link';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings/settings';
import { runTask } from './run-task';

/** Members choose their names, and a terminal would obey control characters in them. */
const lineOf = ({ userId, familyName, displayName }: ListedMember): string =>
  `${userId}  ${familyName} / ${displayName || '(no name)'}`.replace(/\p{Control}/gu, ' ');

export async function linkDevice(args: string[]): Promise<void> {
  const wanted = parseArgs({ args, allowPositionals: true }).positionals.join(' ');
  const settings = readSettings(process.env);
  const members = (await runTask(settings, ['members'], json)) as ListedMember[];
  if (!wanted) {
    const advice = members.length > 0 ? 'Now run: otayori link-device ID-OR-NAME' : 'No family has been created yet.';
    return console.log([...members.map(lineOf), advice].join('\n'));
  }

  const matches = members.filter(({ userId, displayName }) => userId === wanted || displayName === wanted);
  const [member] = matches;
  if (!member) throw new OperatorError(`No member has the id or name "${wanted}". "otayori link-device" lists them.`);
  if (matches.length > 1)
    throw new OperatorError(['Several members have that name. Give the id:', ...matches.map(lineOf)].join('\n'));

  const link = await runTask(settings, ['link', member.userId], json);
  const { code, expiresAt, publicUrl } = link as { code: string; expiresAt: string; publicUrl: string | null };
  console.log(`${lineOf(member)}\nCode: ${code}\nIt signs one device in as this member, until ${expiresAt}.`);
  if (!publicUrl) return console.log('Enter it on the sign-in screen, where a device is linked.');
  const url = webLink('link', publicUrl, code);
  console.log(`${renderUnicodeCompact(url, { border: 2 })}\n${url}`);
}
