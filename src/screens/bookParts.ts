// All that shows the book. Import these from lazyBook, or the notebook will carry the book's text.
export { StructurePanel } from '@/components/learn/panel/StructurePanel';
export { ChapterScreen } from './ChapterScreen';
export { GlossaryScreen } from './GlossaryScreen';
export { ShelvesScreen } from './ShelvesScreen';
