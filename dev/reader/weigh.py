"""Trains a weigher on the lists of clues that pairs.ts or disputes.ts gives on standard input."""
import json
import random
import sys
from collections import Counter

import torch
import torch.nn.functional as F
from torch import nn

from batches import grid
from network import flattened

WIDTH, EPOCHS, BATCH, LEAST_SEEN = 12, 25, 128, 15

torch.manual_seed(0)
torch.set_num_threads(1)
random.seed(0)
cases = [json.loads(line) for line in sys.stdin]
seen = Counter(clue for case in cases for clue in case["clues"])
numbers = {clue: at for at, clue in enumerate(sorted(clue for clue in seen if seen[clue] >= LEAST_SEEN))}
examples = [([numbers.get(clue, -1) for clue in case["clues"]], float(case["holds"])) for case in cases]
# A rare clue is hidden more often, so that the general ones carry the decision.
kept = torch.tensor([min(0.98, (seen[clue] / 2000) ** 0.25) for clue in numbers])

hidden, output = nn.EmbeddingBag(len(numbers), WIDTH, mode="sum"), nn.Linear(WIDTH, 1)
nn.init.normal_(hidden.weight, std=0.02)
optimiser = torch.optim.AdamW([hidden.weight, *output.parameters()], weight_decay=0.1, eps=1e-3)
schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 0.02, EPOCHS * (len(examples) // BATCH + 1))
for _ in range(EPOCHS):
    random.shuffle(examples)
    for start in range(0, len(examples), BATCH):
        lists, targets = zip(*examples[start : start + BATCH])
        clues, offsets = flattened(grid(lists))
        scores = output(hidden(clues, offsets, torch.bernoulli(kept[clues]) / kept[clues]).tanh())
        optimiser.zero_grad()
        F.binary_cross_entropy_with_logits(scores[:, 0], torch.tensor(targets)).backward()
        optimiser.step()
        schedule.step()


def rounded(values):
    return [round(value, 3) for value in values.tolist()]


rows = {clue: rounded(row) for clue, row in zip(numbers, hidden.weight)}
print(json.dumps({"clues": rows, "output": rounded(output.weight[0]), "bias": output.bias.item()}, separators=",:"))
