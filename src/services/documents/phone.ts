import type { DocumentServices } from './types';

export const phoneDocumentServices = (): DocumentServices => ({});
