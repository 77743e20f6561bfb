export type DraftingServices = object;
