/** Actions that say nothing of the trade: any work can follow them. */
export const PLAIN_ACTIONS: ReadonlySet<string> = new Set([
  'want',
  'take',
  'fit',
  'supply',
  'replace',
  'redo',
  'build',
  'hang',
  'assemble',
  'connect',
]);

export const WAYS_OF_FITTING: ReadonlySet<string> = new Set([
  'plant',
  'craft',
  'cut',
  'dig',
  'blow',
  'spray',
  'clad',
  'rebuild',
  'plaster',
]);

/** What is done to a thing that is there. No product is sold so: "gutters cleared" asks, where "oiled oak" describes. */
export const UPKEEP: ReadonlySet<string> = new Set(
  'clean clear wash unblock descale desludge drain sweep service demoss repair repoint remove move mow prune lop fell strim weed scarify'.split(
    ' ',
  ),
);

/** What work is done on. Naming one asks for nothing by itself. */
export const SURFACES: ReadonlySet<string> = new Set([
  'wall',
  'ceiling',
  'floor',
  'roof',
  'facade',
  'terrace',
  'path',
  'slope',
]);

/** Actions whose noun is also their result, which can be removed or repaired: « piquer l'enduit ». */
export const COATINGS: ReadonlySet<string> = new Set([
  'skim',
  'waterproof',
  'insulate',
  'paint',
  'stain',
  'varnish',
]);

/** What can be said of a thing that is to be painted. A PVC window is more likely a new one. */
export const PAINTABLE: ReadonlySet<string> = new Set([
  'wood',
  'metal',
  'castIron',
  'colour',
  'sheen',
  'named',
]);

export const FAULTS = ['broken', 'faulty', 'leaking', 'leak'];
