/** The one face of typed text: on the canvas, in the text field and in the PDF. */
export const PAGE_FONT = 'LiterataPage';
export const PAGE_FONT_SIZE = 14;
