import { electrical } from '../trades/electrical';
import { flooring } from '../trades/flooring';
import { handyman } from '../trades/handyman';
import { heating } from '../trades/heating';
import { insulation } from '../trades/insulation';
import { joinery } from '../trades/joinery';
import { landscaping } from '../trades/landscaping';
import { masonry } from '../trades/masonry';
import { painting } from '../trades/painting';
import { plastering } from '../trades/plastering';
import { plumbing } from '../trades/plumbing';
import { roofing } from '../trades/roofing';
import { site } from '../trades/site';
import { tiling } from '../trades/tiling';
import type { Trade } from './types';

/** The thirteen trades, and the site costs that they share. */
export const TRADES: Readonly<Record<string, Trade>> = {
  painting,
  plastering,
  tiling,
  flooring,
  plumbing,
  heating,
  electrical,
  joinery,
  roofing,
  masonry,
  insulation,
  landscaping,
  handyman,
  site,
};
