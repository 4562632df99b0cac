import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { DetectedBarcode } from '@/platform/camera';

// The default location of the .wasm file is a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Plays the webcam in `video` and reports the barcodes of each frame until `signal` aborts. */
export async function scanWebcam(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onBarcodesDetected: (barcodes: DetectedBarcode[]) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1280 },
  });
  try {
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      const barcodes = await readFrameBarcodes(video);
      if (barcodes.length > 0 && !signal.aborted) onBarcodesDetected(barcodes);
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

async function readFrameBarcodes(video: HTMLVideoElement): Promise<DetectedBarcode[]> {
  const { videoWidth, videoHeight } = video;
  const context = new OffscreenCanvas(videoWidth, videoHeight).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(video, 0, 0);

  const results = await readBarcodes(context.getImageData(0, 0, videoWidth, videoHeight), {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
  });
  // ZXing expands UPC-A and UPC-E to 13 digits.
  return results.map(({ text }) => ({
    value: text,
    format: text.length === 8 ? 'ean-8' : 'ean-13',
  }));
}
