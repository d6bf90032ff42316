import type { Drawing } from '../drawing';
import { drawCaddisAdult } from './caddisAdult';
import { drawMayflyDun } from './mayflyDun';
import { drawMayflySpinner } from './mayflySpinner';
import { drawStoneflyAdult } from './stoneflyAdult';

/** By hatch ID. A hatch that has the colors of its specimen's generic drawing has no entry. */
export const HATCH_DRAWINGS: Record<string, Drawing> = {
  'quill-gordon': drawMayflyDun({ bodyTint: '#8C8066', wingTint: '#8A8D90' }),
  'blue-quill': drawMayflyDun({
    bodyTint: '#7E452C',
    wingTint: '#5F6C7C',
    hasThirdTail: true,
  }),
  hendrickson: drawMayflyDun({
    bodyTint: '#C4977A',
    wingTint: '#76808C',
    hasThirdTail: true,
  }),
  'march-brown': drawMayflyDun({
    bodyTint: '#C79F5C',
    wingTint: '#CDB880',
    isMottled: true,
  }),
  sulphur: drawMayflyDun({
    bodyTint: '#F0C73E',
    wingTint: '#D5D8D2',
    hasThirdTail: true,
  }),
  'eastern-green-drake': drawMayflyDun({
    bodyTint: '#E9E2B4',
    wingTint: '#BFC77E',
    isMottled: true,
    hasThirdTail: true,
  }),
  'brown-drake': drawMayflyDun({
    bodyTint: '#A98444',
    wingTint: '#B7A272',
    isMottled: true,
    hasThirdTail: true,
  }),
  'light-cahill': drawMayflyDun({ bodyTint: '#F3E4B0', wingTint: '#F1E8C2' }),
  'slate-drake': drawMayflyDun({ bodyTint: '#66352F', wingTint: '#4F5A68' }),
  hex: drawMayflyDun({ bodyTint: '#E8C55A', wingTint: '#DDD08E' }),
  'white-fly': drawMayflyDun({ bodyTint: '#FBF8EC', wingTint: '#F4F5F2' }),
  'pale-morning-dun': drawMayflyDun({
    bodyTint: '#E0D366',
    wingTint: '#C6CCCE',
    hasThirdTail: true,
  }),
  'western-green-drake': drawMayflyDun({
    bodyTint: '#5E7C30',
    wingTint: '#505C68',
    hasThirdTail: true,
  }),
  flav: drawMayflyDun({
    bodyTint: '#77843A',
    wingTint: '#616B74',
    hasThirdTail: true,
  }),
  'western-march-brown': drawMayflyDun({
    bodyTint: '#7A5230',
    wingTint: '#A08E70',
    isMottled: true,
  }),
  callibaetis: drawMayflyDun({
    bodyTint: '#9A9890',
    wingTint: '#B2B5B4',
    isMottled: true,
  }),
  'mahogany-dun': drawMayflyDun({
    bodyTint: '#843A22',
    wingTint: '#566070',
    hasThirdTail: true,
  }),
  trico: drawMayflySpinner({ bodyTint: '#1C1C1C' }),
  'gray-drake': drawMayflySpinner({ bodyTint: '#747C82', hasThirdTail: false }),
  grannom: drawCaddisAdult({ bodyTint: '#2A3024', wingTint: '#4E4C48' }),
  'green-sedge': drawCaddisAdult({ bodyTint: '#4F9445', wingTint: '#5F6048' }),
  'little-black-caddis': drawCaddisAdult({
    bodyTint: '#1A1A1A',
    wingTint: '#1E2024',
  }),
  'october-caddis': drawCaddisAdult({
    bodyTint: '#EA832B',
    wingTint: '#A06C3C',
  }),
  'little-black-stone': drawStoneflyAdult({
    bodyTint: '#161616',
    wingTint: '#34373B',
  }),
  skwala: drawStoneflyAdult({ bodyTint: '#6C7034', wingTint: '#625F48' }),
  salmonfly: drawStoneflyAdult({ wingTint: '#5E5448' }),
  'golden-stone': drawStoneflyAdult({
    bodyTint: '#DDA430',
    wingTint: '#CBA450',
  }),
  'yellow-sally': drawStoneflyAdult({
    bodyTint: '#F2D83E',
    wingTint: '#F0E07A',
  }),
};
