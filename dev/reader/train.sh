#!/usr/bin/env bash
# Trains the network, the judge and the matcher, or those named. See docs/training.md.
set -euo pipefail
cd "$(dirname "$0")"

scratch=$(mktemp -d)
trap 'rm -r "$scratch"' EXIT

network() {
  # Freely written and long descriptions count twice, and the few plain requests six times.
  local files=(corpus/{prompted,free,free,long,long}/*.txt corpus/plain.txt{,,,,,})
  # Bundled, it runs twice as fast as under tsx.
  esbuild examples.ts --bundle --platform=node --log-level=warning --outfile="$scratch/examples.js"
  local writers=()
  for seed in 1 2 3 4; do
    SEED=$seed node "$scratch/examples.js" "${files[@]}" | gzip -1 >"$scratch/$seed.gz" &
    writers+=($!)
  done
  for writer in "${writers[@]}"; do wait "$writer"; done
  for round in $(seq "${ROUNDS:-6}"); do
    zcat "$scratch/$((round % 4 + 1)).gz" | python3 -W ignore train.py "$scratch/network.pt"
  done
}

# The script reads the weights that it replaces, so they are moved in only at the end.
weigh() {
  local weights=../../core/drafting/$1
  tsx "${@:2}" | python3 weigh.py >"$scratch/weights.json"
  mv "$scratch/weights.json" "$weights"
}

judge() { weigh judging/weights.json disputes.ts corpus/unseen/*.txt corpus/plain.txt; }

matcher() { weigh pricing/matchWeights.json pairs.ts corpus/*/*.txt; }

for part in ${*:-network judge matcher}; do
  case $part in
    network | judge | matcher) "$part" ;;
    *) echo "There is no \"$part\" to train: name network, judge or matcher." >&2 && exit 2 ;;
  esac
done
