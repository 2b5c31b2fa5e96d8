// A module of its own, so that it can be loaded on demand without the library's viewers.
export { DocxDocument, fontResolver } from '@silurus/ooxml/docx';
