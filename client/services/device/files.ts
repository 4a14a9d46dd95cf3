import { fromUint8Array } from 'js-base64';

export async function saveFile(
  name: string,
  type: string,
  content: string | Uint8Array,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function readFileAt(uri: string): Promise<string> {
  return fromUint8Array(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
}

export async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
