/** The classes that centre a page's content and cap its width. */
export const COLUMN = 'w-full max-w-[860px] self-center';
