import { useEffect, useState } from 'react';
import { clipUri } from '../device/clipStore';
import { frameAt } from '../device/footage';

/** Long enough that dragging a slider does not decode a frame for every step. */
const FRAME_DELAY_MS = 80;

/** Undefined while the clip is being opened, and null if it is no longer on the device. */
export function useClipUri(fileName: string): string | null | undefined {
  const [opened, setOpened] = useState<Record<string, string | null>>({});
  useEffect(() => {
    void clipUri(fileName)
      .catch(() => null)
      .then((uri) => setOpened((others) => ({ ...others, [fileName]: uri })));
  }, [fileName]);
  return opened[fileName];
}

/** A picture of a clip at a moment. The last one stays until the next is ready. */
export function useFrame(fileName: string, ms: number): string | undefined {
  const uri = useClipUri(fileName);
  const [frame, setFrame] = useState<string>();
  useEffect(() => {
    if (!uri) return undefined;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const picture = await frameAt(uri, ms).catch(() => undefined);
      if (isWanted && picture) setFrame(picture);
    }, FRAME_DELAY_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [uri, ms]);
  return frame;
}
