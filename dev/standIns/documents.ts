import type { DocumentServices } from '../../src/services/documents/types';

export const devDocumentServices = (): DocumentServices => ({});
