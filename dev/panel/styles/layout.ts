import { BRAND_HUE } from '@/constants/colours/accents';
import { paletteFor, type Scheme } from '@/constants/colours/palette';
import { TYPEFACES } from '@/constants/typography';

const colours = (scheme: Scheme): string =>
  Object.entries(paletteFor(scheme, BRAND_HUE))
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join('') + `color-scheme: ${scheme};`;

// Strings, because Expo would link a stylesheet from the page and so delay the app's own start.
export const LAYOUT_STYLES = `
.preview {
  ${colours('light')}
  @media (prefers-color-scheme: dark) { ${colours('dark')} }
  --strong: '${TYPEFACES[600]}', sans-serif;
  font: 13px/18px '${TYPEFACES[400]}', sans-serif;
  color: var(--ink);
  background: var(--page);

  * { box-sizing: border-box; margin: 0; }
  h1 { font: 20px/28px var(--strong); }
  .eyebrow { display: block; font: 11px/16px var(--strong); letter-spacing: 1.2px; text-transform: uppercase; }
  .hint { display: block; font: 12px/16px '${TYPEFACES[400]}', sans-serif; }
  .eyebrow, .hint { color: var(--quiet); overflow-wrap: anywhere; }
  [role=alert] { color: var(--danger); overflow-wrap: anywhere; }

  .bench { display: flex; flex: 1; gap: 16px; align-items: center; justify-content: center; overflow: clip; }
  .bench > :first-child { flex: none; margin-left: 16px; }
  .beside { flex: 0 1 780px; min-width: 0; height: 100%; max-height: 1040px; padding-top: 8px; }
  .handset {
    position: relative; box-sizing: content-box; overflow: hidden; transform-origin: 0 0;
    border: solid var(--black); border-radius: 28px;
    box-shadow: 0 0 0 2px var(--edge), 0 16px 40px -16px var(--scrim);
  }
  iframe { display: block; border: 0; color-scheme: normal; }
  .veil {
    position: absolute; inset: 0; display: grid; gap: 16px; place-content: center;
    font: 16px/22px var(--strong); background: color-mix(in srgb, var(--page) 92%, transparent);
  }

  .panel { display: flex; flex-direction: column; gap: 8px; height: 100%; }
  .heading { display: flex; align-items: center; justify-content: space-between; padding: 8px 16px 0; }
  .scroller { flex: 1; overflow-y: auto; padding: 4px 16px; overscroll-behavior: contain; }
  .cards { columns: 330px; column-gap: 12px; }
  .card {
    display: grid; gap: 4px; margin-bottom: 12px; padding: 12px 16px; break-inside: avoid;
    background: var(--card); border: 1px solid var(--outline); border-radius: 16px;
  }
  .status { grid-template-columns: 116px 1fr; gap: 0; align-items: center; margin: 0 16px; padding-block: 8px; }
  .torch { display: flex; gap: 12px; align-items: center; }
  .notifications { grid-column: 1 / -1; max-height: 124px; overflow-y: auto; }
  .pose { display: grid; grid-template-columns: auto 1fr; gap: 12px; align-items: center; }
  .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 4px 12px; }
}

dialog.preview {
  position: fixed; inset: auto 0 0; z-index: 10000; width: auto; height: 54dvh; padding: 0;
  border: 0; border-radius: 24px 24px 0 0; box-shadow: 0 0 0 1px var(--edge), 0 0 32px -8px var(--scrim);
}`;
