import type { Point } from '../../illustrations/shared/geometry';
import type { SpriteName } from '../scenes/sprites';
import { addFly, addKnot, addLine, type Part } from './diagram';

const LEADER_BUTT: Point = [500, 76];
const LEADER_TIP: Point = [440, 296];
const HOOK_EYE: Point = [320, 590];

export const LINE_AND_LEADER: Part[] = [
  addLine('flyLine', [[740, 60], [620, 72], LEADER_BUTT]),
  addLine('leader', [
    LEADER_BUTT,
    [260, 76],
    [180, 77],
    [102, 110],
    [70, 186],
    [102, 262],
    [180, 295],
    [260, 296],
    LEADER_TIP,
  ]),
  addKnot('loop-to-loop', LEADER_BUTT, [590, 186]),
];

export const TIPPET: Part[] = [
  addLine('tippet', [
    LEADER_TIP,
    [515, 297],
    [617, 340],
    [660, 443],
    [617, 546],
    [515, 589],
    [440, 590],
    HOOK_EYE,
  ]),
  addKnot('double-surgeons', LEADER_TIP, [340, 186]),
];

export function addFlyAndKnot(name: SpriteName, knotId: string): Part[] {
  return [addFly(name, HOOK_EYE), addKnot(knotId, HOOK_EYE, [440, 456])];
}
