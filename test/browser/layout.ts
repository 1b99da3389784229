/** Runs in the page. Lists the text under `root` that cannot be read whole, and the controls out of reach. */
export function findLayoutFaults(root, controls) {
  const SLACK = 1.5;
  const ACROSS = { start: 'left', end: 'right', overflow: 'overflowX', scroll: 'scrollLeft' };
  const DOWN = { start: 'top', end: 'bottom', overflow: 'overflowY', scroll: 'scrollTop' };

  const lineage = (element) => (element ? [element, ...lineage(element.parentElement)] : []);
  const boxOf = (element) => element.getBoundingClientRect();
  const middle = (box, { start, end }) => (box[start] + box[end]) / 2;
  const scrolls = (element, { overflow }) => /auto|scroll/.test(getComputedStyle(element)[overflow]);
  const isShown = (element) => element.checkVisibility({ opacityProperty: true });

  function hasEdges(element) {
    const { overflow, backgroundColor, borderLeftWidth } = getComputedStyle(element);
    return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
  }

  /** One box a line, without the blank quarter that the typeface leaves above and below its letters. */
  function inkOf(node, { 0: word, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) => new DOMRect(x, y + height / 4, width, height / 2),
    );
  }

  function wordsIn(element) {
    return [...element.childNodes]
      .filter((node) => node instanceof Text)
      .flatMap((node) =>
        [...node.data.matchAll(/[^\s\-–/]+/g)].map((match) => ({ element, lines: inkOf(node, match) })),
      )
      .filter(({ lines }) => lines.length > 0);
  }

  function leavesItsBox({ element, lines: [ink] }, axis) {
    const around = lineage(element);
    const scroller = around.findIndex((outer) => scrolls(outer, axis));
    return around
      .slice(0, scroller < 0 ? undefined : scroller)
      .filter(hasEdges)
      .map(boxOf)
      .some((box) => ink[axis.start] < box[axis.start] - SLACK || ink[axis.end] > box[axis.end] + SLACK);
  }

  const overlap = (a, b) =>
    [ACROSS, DOWN].every(({ start, end }) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]) > SLACK);
  const paneOf = ({ element }) =>
    lineage(element).find((outer) => scrolls(outer, ACROSS) || scrolls(outer, DOWN));
  const collide = (a, b) => a !== b && overlap(a.lines[0], b.lines[0]) && paneOf(a) === paneOf(b);

  function faultOfWord(word, _, all) {
    if (leavesItsBox(word, ACROSS) || leavesItsBox(word, DOWN)) return 'Cut off';
    if (word.lines.some(({ top }) => top > word.lines[0].bottom)) return 'Broken inside a word';
    if (all.some((other) => collide(word, other))) return 'Overprinted';
  }

  function overflows(input) {
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    return pen.measureText(input.value || input.placeholder).width > input.clientWidth + SLACK;
  }

  // `scrollIntoView` would also move boxes that no finger can scroll.
  function canReach(control) {
    for (const outer of lineage(control.parentElement))
      for (const axis of [ACROSS, DOWN])
        if (scrolls(outer, axis))
          outer[axis.scroll] += middle(boxOf(control), axis) - middle(boxOf(outer), axis);
    const box = boxOf(control);
    const touched = document.elementFromPoint(middle(box, ACROSS), middle(box, DOWN));
    // A disabled control lets touches through.
    return control.ariaDisabled === 'true' ? touched !== null : control.contains(touched);
  }

  const shown = (selector) => [...root.querySelectorAll(selector)].filter(isShown);
  const words = shown(':not(svg *, textarea)').flatMap(wordsIn);
  const faults = [
    ...words.map(faultOfWord).map((fault, index) => fault && `${fault}: ${words[index].element.textContent}`),
    ...shown('input:not([type=checkbox])').map(
      (input) => overflows(input) && `Cut off: ${input.value || input.placeholder}`,
    ),
    ...shown(controls).map((control) => !canReach(control) && `Out of reach: ${control.ariaLabel}`),
  ];
  return [...new Set(faults.filter(Boolean))];
}
