import type { Shop } from '@barbershop/core/contract/shops';
import escapeHtml from 'escape-html';
import { create } from 'qrcode';

/** The blank modules that a scanner needs around the code. */
const QUIET = 4;

export interface QrDrawing {
  viewBox: string;
  path: string;
}

export function qrDrawingOf(url: string): QrDrawing {
  const { size, data } = create(url).modules;
  const side = size + 2 * QUIET;
  return {
    viewBox: [-QUIET, -QUIET, side, side].join(' '),
    path: Array.from(data, (dark, index) =>
      dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    ).join(''),
  };
}

export function posterOf({ name, url }: Shop, invitation: string): string {
  const { viewBox, path } = qrDrawingOf(url);
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(name)}</title>
<body style="font-family:sans-serif;text-align:center;margin:8% 6%">
<h1 style="font-size:36pt">${escapeHtml(name)}</h1>
<p style="font-size:22pt">${escapeHtml(invitation)}</p>
<svg viewBox="${viewBox}" width="70%" shape-rendering="crispEdges"><path d="${path}"/></svg>
<p style="font-size:14pt">${escapeHtml(url)}</p>`;
}

const PRIVATE_HOST =
  /^https?:\/\/([^./]+|.*\.(local|lan|internal)|(0|10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+)(:\d+)?\//;

/** Whether an address only works on this machine or its own network. */
export function isPrivateAddress(url: string): boolean {
  return PRIVATE_HOST.test(url);
}
