export * from './documents';
export * from './fileName';
export { INK, type Page, type PageText } from './page';
export { getPaperLayout } from './pageLayout';
export { PAPER_NAMES, type PaperName } from './paper';
export * from './printHtml';
export { FOOTER_TEXT, type ExportSubject } from './titleBlock';
