import type { Locale } from '../../text/locale';
import type { MeasureWord } from '../language/measureWords';
import type { Vocabulary, Words } from '../language/vocabulary';
import type { Unit } from '../units';

export type Wording = Record<Locale, string>;

/** What a piece of work uses up. Prices are estimates, in euros before tax. */
export interface Supply extends Wording {
  unit: Unit;
  price: number;
  /** How much one unit of work takes. */
  perUnit: number;
  /** It is bought in multiples of this. */
  pack?: number;
  /** The key of a work that supplies it, when that is a task too. */
  unless?: string;
}

/** How dimensions become a quantity. Without one: length × width for an area, the length for a run. */
export type Shape = 'walls' | 'upright' | 'perimeter';

/**
 * A kind of work. With a `product` the wording names the thing (« lavabo, raccordements compris »), and lines
 * say « Pose de… », « Fourniture de… » or « Dépose de… ». Without, it is the whole description.
 * What comes before the first comma is its short name.
 */
export interface WorkEntry extends Wording {
  /**
   * The ideas that call for it. Commas separate alternatives, spaces mean "and", `|` means "or".
   * The first idea must be what the phrase is about; one marked `~` may be anywhere nearby.
   */
  when: string;
  unit: Unit;
  /** Euros before tax per unit, as are `product` and `removal`. */
  labour: number;
  product?: number;
  /** Taking out the old one, where that is not the usual share of the labour. */
  removal?: number;
  /** Extra product for cuts, in percent. */
  waste?: number;
  supplies?: readonly Supply[];
  shape?: Shape;
  /** « Des deux côtés » doubles it, as it does a render and not a partition. */
  perFace?: true;
  /** The quantity assumed when none is said. For counted work, when several are meant. */
  usual?: number;
  /** The size that the price is for. Another size scales it. */
  size?: readonly [number, MeasureWord];
  /** Ideas that are part of this work, and so make no line of their own beside it. */
  covers?: string;
  /** A whole job at an overall rate, which gives way when its parts are listed. */
  overall?: true;
  /** The ideas that name those parts, where they are not simply its trade's other work. */
  parts?: string;
  /** Its wording stands for several products, so a line names the one that was said. */
  family?: true;
  /** The thing that it is counted in parts of. Naming only the whole leaves their number unknown. */
  partOf?: string;
}

export interface Trade extends Vocabulary {
  name: Wording;
  /** What a quote's title calls it, where its name says too much. */
  title?: Wording;
  /** What an hour is worth in this trade's labour prices. */
  hourlyRate: number;
  /** What its areas lie on, unless a description says otherwise. Tasks on one surface share a measure. */
  surface?: 'floor' | 'roof' | 'ground';
  /** The work that a worn or a damaged surface needs first. */
  preparation?: { worn: string; damaged: string };
  /** Ideas listed elsewhere that also suggest this trade. */
  signs?: string;
  /** What words mean only while this trade is spoken of. Under the key '', they name no work. */
  jargon?: Words;
  /** The most usual first: it wins a tie. */
  works: Readonly<Record<string, WorkEntry>>;
}
