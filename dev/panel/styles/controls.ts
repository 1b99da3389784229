import { HUES } from '@/constants/colours/accents';

export const CONTROL_STYLES = `
.preview {
  accent-color: var(--accent);

  :focus-visible, .file:has(:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px; }
  button, .file {
    position: relative; min-height: 44px; padding: 0 16px; align-content: center; text-align: center;
    font: 13px/15px var(--strong); color: var(--ink); cursor: pointer;
    background: var(--bar); border: 1px solid var(--edge); border-radius: 22px;
    &:hover { border-color: var(--accent); }
    &:active { opacity: 0.7; }
  }
  button[aria-pressed=true], label.file { color: var(--onAccent); background: var(--accent); border-color: transparent; }
  .file input { position: absolute; inset: 0; width: 100%; opacity: 0; pointer-events: none; }
  progress { display: block; width: 100%; }

  .chips { display: flex; flex-wrap: wrap; gap: 6px; padding: 4px 0; }
  .chips > * { flex: auto; padding: 0 8px; }
  .pose .chips > * { flex-basis: 40%; word-spacing: 100vw; &:first-child { flex-basis: 100%; } }
  .notifications button { width: 100%; margin-top: 8px; padding: 8px 12px; text-align: left; border-radius: 12px; }

  .slider {
    display: grid; grid-template-columns: 100px 1fr 72px; gap: 6px; align-items: center;
    input { width: 100%; height: 28px; cursor: pointer; }
    span { font-family: var(--strong); font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
  }

  .switch {
    display: flex; gap: 8px; align-items: center; min-height: 36px; cursor: pointer;
    input {
      appearance: none; flex: none; width: 36px; height: 22px; border-radius: 11px; cursor: inherit;
      background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) 0 / 22px no-repeat var(--quiet);
      &:checked { background-color: var(--accent); background-position-x: 100%; }
    }
  }

  @media (pointer: coarse) { .switch, .slider input { min-height: 44px; } }

  .field input {
    width: 100%; height: 44px; margin: 4px 0; padding: 0 12px; font: 16px var(--strong); color: inherit;
    background: var(--field); border: 1px solid var(--edge); border-radius: 12px;
    &[aria-invalid=true] { border-color: var(--danger); }
  }

  .pad {
    --line: linear-gradient(var(--edge), var(--edge)) center no-repeat;
    position: relative; width: 144px; height: 144px; cursor: crosshair; touch-action: none; user-select: none;
    border: 1px solid var(--edge); border-radius: 16px;
    background: var(--line), var(--line),
      repeating-radial-gradient(circle, transparent 0 22.5px, var(--outline) 23px 24px, transparent 24.5px) var(--field);
    background-size: 1px 100%, 100% 1px, auto;
    span {
      position: absolute; width: 22px; height: 22px; translate: -50% -50%;
      background: var(--accent); border: 3px solid var(--card); border-radius: 50%;
    }
  }

  .lamp {
    flex: none; width: 28px; height: 28px; background: var(--field); border: 2px solid var(--edge); border-radius: 50%;
    &[data-lit=true] {
      background: ${HUES.amber.pale}; border-color: var(--star);
      box-shadow: 0 0 12px calc(var(--level) * 1px) ${HUES.amber.bright};
    }
  }
}`;
