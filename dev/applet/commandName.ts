import type { CommandApdu } from './commandApdu';
import { assertOrFail, StatusWord } from './statusWord';

export type CommandName =
  | 'select'
  | 'list'
  | 'put'
  | 'delete'
  | 'calculate'
  | 'calculateAll'
  | 'validate'
  | 'sendRemaining';

interface CommandHeader {
  name: CommandName;
  ins: number;
  p1: number;
  p2Values: number[];
}

export const P2_TRUNCATED = 0x01;

const COMMAND_HEADERS: CommandHeader[] = [
  { name: 'put', ins: 0x01, p1: 0x00, p2Values: [0x00] },
  { name: 'delete', ins: 0x02, p1: 0x00, p2Values: [0x00] },
  { name: 'list', ins: 0xa1, p1: 0x00, p2Values: [0x00] },
  { name: 'calculate', ins: 0xa2, p1: 0x00, p2Values: [0x00, P2_TRUNCATED] },
  { name: 'validate', ins: 0xa3, p1: 0x00, p2Values: [0x00] },
  { name: 'select', ins: 0xa4, p1: 0x04, p2Values: [0x00] },
  { name: 'calculateAll', ins: 0xa4, p1: 0x00, p2Values: [0x00, P2_TRUNCATED] },
  { name: 'sendRemaining', ins: 0xa5, p1: 0x00, p2Values: [0x00] },
];

/** Validates CLA, INS, P1 and P2. SELECT and CALCULATE ALL share an INS and differ in P1. */
export function getCommandName({ cla, ins, p1, p2 }: CommandApdu): CommandName {
  assertOrFail(cla === 0x00, StatusWord.classUnsupported);
  const candidates = COMMAND_HEADERS.filter((header) => header.ins === ins);
  assertOrFail(candidates.length > 0, StatusWord.instructionUnsupported);
  const match = candidates.find((header) => header.p1 === p1 && header.p2Values.includes(p2));
  assertOrFail(match !== undefined, StatusWord.wrongParameters);
  return match.name;
}
