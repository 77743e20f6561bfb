export type DeliveryServices = object;
