"""One round of training on the examples given on standard input. `npm run train` calls it."""
import gc
import json
import os
import random
import sys

# One thread for each worker, set before torch is loaded.
os.environ.update(OMP_NUM_THREADS="1", MKL_NUM_THREADS="1")

import torch
import torch.multiprocessing as processes

from batches import batch_of, batches_of, vocabulary_of
from export import save
from network import Reader

EPOCHS, WORKERS = 6, 4
ADAM_RATE, MUON_RATE, DECAY = 0.003, 0.007, 0.05
# The weights that have a row for each name of a list.
LISTED = {
    "embed.table": "features",
    "link.clues": "clues",
    "kind.clues": "clues",
    "kind.works.weight": "works",
    "kind.works.bias": "works",
}


def with_gaps(batch, is_spelling):
    """Hides some features, so that the network leans on no single one and can read a word that it never met."""
    features = random.choice(batch["readings"])
    is_new_word = torch.rand(len(features), 1) < 0.15
    is_hidden = (is_new_word & is_spelling[features]) | (torch.rand(features.shape) < 0.08)
    return {**batch, "features": features.masked_fill(is_hidden, -1)}


def orthogonal(gradient):
    """Muon's step. torch.optim.Muon works in bfloat16, which most processors only emulate."""
    is_tall = gradient.shape[0] > gradient.shape[1]
    step = (gradient.T if is_tall else gradient) / (gradient.norm() + 1e-7)
    for _ in range(4):
        square = step @ step.T
        step = torch.addmm(step, torch.addmm(square, square, square, beta=-4.775, alpha=2.0315), step, beta=3.4445)
    return (step.T if is_tall else step) * 0.2 * max(gradient.shape) ** 0.5


def train(worker, reader, examples, vocabulary):
    """Every worker updates the shared weights as it goes, with no lock, so no two runs end quite alike."""
    torch.manual_seed(worker)
    random.seed(worker)
    batches = batches_of(examples[worker::WORKERS], vocabulary)
    is_spelling = torch.tensor([name[0] in "ws" for name in vocabulary["features"]])
    momenta = {weight: torch.zeros_like(weight) for weight in reader.hidden_matrices()}
    others = [weight for weight in reader.parameters() if weight not in momenta]
    adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=DECAY, fused=True)
    for epoch in range(EPOCHS):
        random.shuffle(batches)
        mean_loss = 0
        for step, batch in enumerate(batches):
            progress = (epoch + step / len(batches)) / EPOCHS
            pace = min(progress / 0.02, 1, (1 - progress) / 0.7)
            reader.zero_grad()
            loss = reader.loss(with_gaps(batch, is_spelling))
            loss.backward()
            torch.nn.utils.clip_grad_norm_(reader.parameters(), 1, foreach=True)
            adam.param_groups[0]["lr"] = ADAM_RATE * pace
            adam.step()
            for weight, momentum in momenta.items():
                momentum.lerp_(weight.grad, 0.1)
                change = orthogonal(weight.grad.lerp(momentum, 0.9)) + DECAY * weight.data
                weight.data.sub_(change, alpha=MUON_RATE * pace)
            mean_loss += loss.item() / len(batches)
        if worker == 0:
            print(f"epoch {epoch + 1}: loss {mean_loss:.0f}", file=sys.stderr)


def resume(reader, vocabulary, checkpoint):
    weights, earlier = torch.load(checkpoint)
    for name, title in LISTED.items():
        shared = [key for key in vocabulary[title] if key in earlier[title]]
        rows, earlier_rows = ([numbers[title][key] for key in shared] for numbers in (vocabulary, earlier))
        reader.state_dict()[name][rows] = weights.pop(name)[earlier_rows]
    reader.load_state_dict(weights, strict=False)


def main(checkpoint):
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    gc.disable()
    examples = [example for example in map(json.loads, sys.stdin) if example["tags"]]
    vocabulary = vocabulary_of(examples)
    reader = Reader(*map(len, vocabulary.values())).share_memory()
    if os.path.exists(checkpoint):
        resume(reader, vocabulary, checkpoint)
    processes.start_processes(train, (reader, examples, vocabulary), WORKERS, start_method="fork")
    torch.save((reader.state_dict(), vocabulary), checkpoint)
    save(reader, vocabulary, batch_of(examples[:20], vocabulary))


main(sys.argv[1])
