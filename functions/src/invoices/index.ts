import { invoiceDeliveryHandlers } from './deliver';
import { issuingHandlers } from './issue';
import { paymentHandlers } from './payments';

export const invoiceHandlers = [...issuingHandlers, ...paymentHandlers, ...invoiceDeliveryHandlers];
