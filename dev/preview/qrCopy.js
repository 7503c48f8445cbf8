import jsQR from "jsqr";

import { showSnackbar } from "../../components/ui/snackbar";

const QR_SELECTOR = '[role="img"][aria-label^="QR code"] svg';
const CANVAS_SIZE = 400;
const QUIET_ZONE = 50;

async function decodeQr(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const context = new OffscreenCanvas(CANVAS_SIZE, CANVAS_SIZE).getContext("2d");
  const qrSize = CANVAS_SIZE - 2 * QUIET_ZONE;
  context.fillStyle = "white";
  context.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);
  context.drawImage(image, QUIET_ZONE, QUIET_ZONE, qrSize, qrSize);
  const { data } = context.getImageData(0, 0, CANVAS_SIZE, CANVAS_SIZE);
  return jsQR(data, CANVAS_SIZE, CANVAS_SIZE).data;
}

/** Makes a click on an offer's QR copy its text, for pasting into the preview's scanner. */
export function enableQrCopy() {
  document.addEventListener("click", async ({ target }) => {
    const svg = target.closest(QR_SELECTOR);
    if (!svg) return;
    await navigator.clipboard.writeText(await decodeQr(svg));
    showSnackbar("Copied the QR's text. Paste it into door mode.");
  });
}
