/** A camera held still repeats a label every half second, so a longer gap means it was moved. */
export const OUT_OF_VIEW_MS = 2000;

const FRAMES_TO_BE_SURE = 2;

/**
 * Nothing in these shows a misread, so half a label can come out as another tool's number. An
 * iPhone reports the first two under Apple's own names for them.
 */
const UNCHECKED_SYMBOLOGY = /codabar|code39|itf14/i;

interface Frame {
  code: string;
  symbology: string;
  at: number;
  /** False while the user is busy with an earlier code. */
  isWanted: boolean;
  isKnown: (code: string) => boolean;
}

interface Sighting {
  lastAt: number;
  frames: number;
  hasPassed: boolean;
}

/** Answers, for each frame, whether to act on its code. */
export type ScanGate = (frame: Frame) => boolean;

/**
 * Lets a label through once for each time that it comes into view. A known code in a barcode that
 * checks itself passes at once. Any other may be a misread, so a second frame must agree.
 */
export function createScanGate(): ScanGate {
  const inView = new Map<string, Sighting>();

  return ({ code, symbology, at, isWanted, isKnown }) => {
    for (const [seen, { lastAt }] of inView) {
      if (at - lastAt > OUT_OF_VIEW_MS) inView.delete(seen);
    }
    const sighting = inView.get(code) ?? { lastAt: at, frames: 0, hasPassed: false };
    inView.set(code, sighting);
    sighting.lastAt = at;
    sighting.frames++;
    if (sighting.hasPassed || !isWanted) return false;

    const isChecked = !UNCHECKED_SYMBOLOGY.test(symbology);
    sighting.hasPassed = sighting.frames >= FRAMES_TO_BE_SURE || (isChecked && isKnown(code));
    return sighting.hasPassed;
  };
}
