export type ReceiptServices = object;
