import type { Hardware, Permission } from '@/constants/hardware';

/** The phone to simulate. In the preview, set `window.phoneSetup` before the page loads. */
export type PhoneSetup = {
  /** No panel, no samples but the emitted ones, and permissions already granted. */
  scripted?: boolean;
  /** A missing `camera` takes the front camera with it. */
  missing?: Hardware[];
  denied?: Permission[];
  /** Never asked for yet. One that is also in `denied` is refused when the app asks. */
  unasked?: Permission[];
  /** Physical pixels per inch. */
  ppi?: number;
  /** The text size setting: 2 is 200%. */
  fontScale?: number;
  /** 1 is on/off. */
  torchLevels?: number;
  /** The torch works only while its `Host` is mounted, as it does through a camera view. */
  torchNeedsCamera?: boolean;
  /** The camera reports neither its largest zoom nor an exposure range. */
  basicCamera?: boolean;
  /** In the preview, fills an empty notebook with this many entries. */
  notebookEntries?: number;
};
