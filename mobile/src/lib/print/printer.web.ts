import type { Printout } from './printer';

let frame: HTMLIFrameElement | undefined;

/** The frame stays until the next printout, because some browsers return from `print` before they have read it. */
export async function sendToPrinter({ html }: Printout) {
  frame?.remove();
  const sheet = Object.assign(document.createElement('iframe'), { name: 'printout', srcdoc: html });
  frame = sheet;
  sheet.setAttribute('sandbox', 'allow-same-origin allow-modals');
  sheet.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    sheet.onload = loaded;
    document.body.append(sheet);
  });
  sheet.contentWindow?.print();
}
