import { firstProblem, tidyLine } from '../fields';
import type { Invitee } from './api';
import { emailField, NAME_MAX, ROLE_NAMES, ROLES, type Role } from './model';

/** One person of a pasted list, or a line that could not be read and why. */
export type ListEntry = Invitee | { text: string; problem: string };

export const isInvitee = (entry: ListEntry): entry is Invitee =>
  'email' in entry;

const WORD = /[^\s,;|<>()[\]"“”]+/g;
const CELL_BREAK = /[\t,;|]/;
const MAIL_CLUTTER = /^ ?(?:to|cc|bcc|from):|\b<mailto:[^<>]{1,254}>/gi;
/** One quoted or tabbed cell, such as `"Wilson, Farah"`. */
const SURNAME_FIRST = /(^|[\t"])([^\t",@]{1,60}), ([^\t",@]{1,60})(?=[\t"])/g;
const HEADING = /^(?:(?:work |business )?e-?)?mail(?: address)?$/i;

const roleIn = (cell: string) =>
  ROLES.find(role =>
    [role, ROLE_NAMES[role].toLowerCase()].includes(cell.toLowerCase()),
  );

/** The cells that hold words, without the quotes and brackets around them. */
const cellsIn = (text: string) =>
  text
    .split(CELL_BREAK)
    .map(cell =>
      tidyLine(cell.replace(/[<>()[\]"“”]/g, ' ')).replace(/^'|'$/g, ''),
    )
    .filter(cell => /\p{L}/u.test(cell));

/** A line's addresses, and the text before, between and after them. */
function splitAtAddresses(line: string) {
  const found = [...line.matchAll(WORD)].filter(([word]) => word.includes('@'));
  const ends = [0, ...found.map(match => match.index + match[0].length)];
  return {
    addresses: found.map(([word]) =>
      word.replace(/^'?(?:mailto:)?|['.]$/gi, '').toLowerCase(),
    ),
    gaps: ends.map((end, index) => line.slice(end, found[index]?.index)),
  };
}

const leadsToBracket = (gap: string) => gap.trimEnd().endsWith('<');

/** Mail programs write `Wilson, Farah <…>` for Farah Wilson. */
const cellsBefore = (gap: string) =>
  leadsToBracket(gap) ? cellsIn(gap).reverse() : cellsIn(gap);

function person(address: string, cells: string[], chosen: Role): ListEntry {
  const email = emailField.safeParse(address);
  if (!email.success) {
    return { text: address, problem: firstProblem(email.error) };
  }
  const role = cells.map(roleIn).find(Boolean) ?? chosen;
  // The cell may as well be the name of a department.
  if (role === 'admin' && chosen !== 'admin') {
    return {
      text: address,
      problem: 'To invite an admin, choose the role Admin',
    };
  }
  const [first = '', second = ''] = cells.filter(cell => !roleIn(cell));
  const name = first.includes(' ') ? first : tidyLine(`${first} ${second}`);
  return { email: email.data, name: name.length > NAME_MAX ? '' : name, role };
}

function readLine(line: string, role: Role): ListEntry[] {
  const { addresses, gaps } = splitAtAddresses(
    line.replace(MAIL_CLUTTER, '').replace(SURNAME_FIRST, '$1$3 $2'),
  );
  const text = tidyLine(line);
  if (addresses.length === 0) {
    const isFiller =
      !/[\p{L}\p{N}]/u.test(line) ||
      cellsIn(line).some(cell => HEADING.test(cell));
    return isFiller ? [] : [{ text, problem: 'No email address in this line' }];
  }
  if (new Set(addresses).size === 1) {
    const cells = [...cellsBefore(gaps[0]), ...gaps.slice(1).flatMap(cellsIn)];
    return [person(addresses[0], cells, role)];
  }
  // A table's row with a second address, such as a manager's, is not two invitees.
  if (gaps.some(gap => cellsIn(gap).length > 0 && !leadsToBracket(gap))) {
    return [{ text, problem: 'Put one person and one address on each line' }];
  }
  return addresses.map((address, index) =>
    person(address, cellsBefore(gaps[index]), role),
  );
}

/**
 * Reads people as they are typed, or pasted from a mail program or a spreadsheet.
 * `role` is for those whose line names none.
 */
export function readInviteList(text: string, role: Role): ListEntry[] {
  const seen = new Set<string>();
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .flatMap(line => readLine(line, role))
    .map(entry => {
      if (!isInvitee(entry)) {
        return entry;
      }
      if (seen.has(entry.email)) {
        return { text: entry.email, problem: 'Already in this list' };
      }
      seen.add(entry.email);
      return entry;
    });
}
