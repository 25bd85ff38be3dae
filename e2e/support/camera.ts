import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PNG } from 'pngjs';
import { toBuffer } from 'qrcode';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 1280;
const IMAGE_SIZE = 360;
const BACKGROUND_LUMA = 110;
const NEUTRAL_CHROMA = 128;

export interface FakeCamera {
  /** The video file that Chromium plays as the camera of every phone in this worker. */
  videoPath: string;
  /** Shows `png` in the centre of the frame, in greyscale. It also takes effect while the camera is open. */
  showImage(png: Buffer): Promise<void>;
  showQrCode(text: string): Promise<void>;
  clear(): Promise<void>;
  dispose(): Promise<void>;
}

function createBlankFrame(): Buffer {
  return Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, BACKGROUND_LUMA);
}

/** Scales `png` to IMAGE_SIZE by nearest neighbour, over white where it is transparent. */
function drawFrame(png: Buffer): Buffer {
  const { width, height, data } = PNG.sync.read(png);
  const scale = IMAGE_SIZE / Math.max(width, height);
  const scaledWidth = Math.floor(width * scale);
  const scaledHeight = Math.floor(height * scale);
  const left = Math.floor((FRAME_WIDTH - scaledWidth) / 2);
  const top = Math.floor((FRAME_HEIGHT - scaledHeight) / 2);

  const frame = createBlankFrame();
  for (let y = 0; y < scaledHeight; y += 1) {
    for (let x = 0; x < scaledWidth; x += 1) {
      const offset = 4 * (Math.floor(y / scale) * width + Math.floor(x / scale));
      const green = data.readUInt8(offset + 1);
      const opacity = data.readUInt8(offset + 3) / 255;
      frame[(top + y) * FRAME_WIDTH + left + x] = green * opacity + 255 * (1 - opacity);
    }
  }
  return frame;
}

function encodeY4m(lumaPlane: Buffer): Buffer {
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), lumaPlane, Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA)]);
}

export async function createFakeCamera(): Promise<FakeCamera> {
  const directory = await mkdtemp(path.join(tmpdir(), 'portone-camera-'));
  const videoPath = path.join(directory, 'camera.y4m');
  await writeFile(videoPath, encodeY4m(createBlankFrame()));

  // Chromium rereads the open file for each frame, so it is overwritten without truncation.
  const writeFrame = (frame: Buffer): Promise<void> => writeFile(videoPath, encodeY4m(frame), { flag: 'r+' });

  return {
    videoPath,
    showImage: (png) => writeFrame(drawFrame(png)),
    showQrCode: async (text) => writeFrame(drawFrame(await toBuffer(text, { width: IMAGE_SIZE }))),
    clear: () => writeFrame(createBlankFrame()),
    dispose: () => rm(directory, { recursive: true }),
  };
}
