let previousFrame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, because expo-print prints the app's own page in a browser. */
export async function printHtml(html: string): Promise<void> {
  // Not every browser reports the end of printing, so a frame stays until the next one replaces it.
  previousFrame?.remove();
  const frame = document.createElement('iframe');
  previousFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
