// The dev server can load on demand only a file that is inside dev/.
export { Root } from '@/Root';
