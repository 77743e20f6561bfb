"""The reader's network, in four stages. core/drafting/network prepares their inputs and reads their outputs."""
import torch
import torch.nn.functional as F
from torch import nn

# How many options each choice has, in the order of tagWords.ts and chooseKinds.ts, and what it weighs in the loss.
TAGS, TAG_WEIGHTS = [5, 2, 40, 2, 6, 2, 2, 2], [0.5, 0.3, 1.2, 0.5, 0.5, 1, 2, 0.5]
KINDS, KIND_WEIGHTS = [11, 3, 4, 2, 2, 2], [0.5, 0.7, 1, 0.5, 1, 1]
# The degrees that fitsOf gives in clues.ts.
FITS = 51

NOISE = F.dropout(torch.ones(1 << 22), 0.25)


class Dropout(nn.Module):
    """Ten times as fast as torch's own on a processor."""

    def forward(self, values):
        if not self.training:
            return values
        start = int(torch.randint(len(NOISE) - values.numel(), ()))
        return values * NOISE[start : start + values.numel()].view(values.shape)


def flattened(grid):
    sizes = (grid >= 0).sum(1)
    return grid[grid >= 0].long(), sizes.cumsum(0) - sizes


def total(table, grid, power=0):
    """Adds up the table's rows that each line of a grid lists, over their number raised to a power."""
    if torch.onnx.is_in_onnx_export():
        rows = torch.cat([table, torch.zeros_like(table[:1])])[grid.long()].float()
        sums = (torch.ones_like(grid).float()[:, None] @ rows)[:, 0]
    else:
        rows, offsets = flattened(grid)
        sums = F.embedding_bag(rows, table, offsets, mode="sum")
    return sums / (grid >= 0).float().sum(1, keepdim=True).clamp(min=1) ** power if power else sums


def table_of(rows, width):
    return nn.Parameter(0.1 * torch.randn(rows, width))


class Embed(nn.Module):
    def __init__(self, features, width):
        super().__init__()
        self.table = table_of(features, width)

    def forward(self, features):
        return total(self.table, features)


class Tag(nn.Module):
    def __init__(self, width, state):
        super().__init__()
        self.drop = Dropout()
        self.lower = nn.LSTM(width, state // 2, bidirectional=True, batch_first=True)
        self.upper = nn.LSTM(state, state // 2, bidirectional=True, batch_first=True)
        self.tags = nn.Linear(state, sum(TAGS))

    def forward(self, texts):
        lower = self.lower(self.drop(texts))[0]
        states = self.drop(lower + self.upper(self.drop(lower))[0]).flatten(0, 1)
        return self.tags(states), states


class Link(nn.Module):
    """Guesses each link alone, then again knowing how much its word and its head are otherwise taken."""

    def __init__(self, clues, state, size):
        super().__init__()
        self.head, self.word = nn.Linear(state, 2 * size), nn.Linear(state, 2 * size)
        self.clues, self.rivalry = table_of(clues, size), table_of(3, size)
        self.alone, self.again = nn.Linear(size, 1), nn.Linear(size, 1)

    def forward(self, states, heads, ranks, words, families, clues):
        head, head_gate = self.head(states.index_select(0, heads)).index_select(0, ranks).chunk(2, 1)
        word, word_gate = self.word(states).index_select(0, words).chunk(2, 1)
        pairs = head + word + head_gate * word_gate + total(self.clues, clues)
        guesses = self.alone(F.relu(pairs))[:, 0]
        chances = guesses.sigmoid()
        room = torch.zeros(states.shape[0] + chances.shape[0])
        others, rivals = (
            (room.scatter_add(0, groups.long(), chances).index_select(0, groups) - chances).tanh()
            for groups in (words, families)
        )
        rivalry = torch.stack([others, rivals, others * rivals], 1) @ self.rivalry
        return guesses, self.again(F.relu(pairs + rivalry))[:, 0]


class Kind(nn.Module):
    def __init__(self, clues, works, width, state, size):
        super().__init__()
        self.drop = Dropout()
        self.words, self.states = nn.Linear(3 * width, size), nn.Linear(3 * state, size)
        self.clues = table_of(clues, size)
        self.kinds, self.fits, self.works = (nn.Linear(size, outputs) for outputs in (sum(KINDS), FITS, works))

    def forward(self, vectors, states, heads, names, topics, marked, clues, fitting, fits):
        alone = [total(vectors, heads), total(vectors, names, 0.5), self.drop(total(vectors, topics, 0.75))]
        in_text = [total(states, words, 1) for words in (heads, names, marked)]
        hidden = self.words(torch.cat(alone, 1)) + self.states(torch.cat(in_text, 1)) + total(self.clues, clues)
        hidden = self.drop(F.leaky_relu(hidden, 0.3))
        bonuses = self.fits(hidden).gather(1, fits.long().clamp(min=0)) * (fitting >= 0)
        return self.kinds(hidden), self.works(hidden).scatter_add(1, fitting.long().clamp(min=0), bonuses)


def loss_of(outputs, targets, sizes, weights):
    return sum(
        weight * F.cross_entropy(part, targets[:, at].long(), ignore_index=-1, reduction="sum")
        for at, (part, weight) in enumerate(zip(outputs.split(sizes, 1), weights))
    )


class Reader(nn.Module):
    def __init__(self, features, clues, works, width=128, state=192, link=96, kind=256):
        super().__init__()
        self.embed, self.tag = Embed(features, width), Tag(width, state)
        self.link, self.kind = Link(clues, state, link), Kind(clues, works, width, state, kind)

    def hidden_matrices(self):
        layers = (self.tag.lower, self.tag.upper, self.link.head, self.link.word, self.kind.words, self.kind.states)
        return [weight for layer in layers for weight in layer.parameters() if weight.dim() == 2]

    def loss(self, batch):
        vectors = self.embed(batch["features"])
        tags, states = self.tag(vectors.unflatten(0, batch["shape"]))
        kinds, works = self.kind(vectors, states, *batch["kind"])
        guessed, linked = (
            F.binary_cross_entropy_with_logits(scores, batch["links"], batch["linkWeights"], reduction="sum")
            for scores in self.link(states, *batch["link"])
        )
        return (
            loss_of(tags, batch["tags"], TAGS, TAG_WEIGHTS)
            + 0.3 * guessed
            + linked
            + loss_of(kinds, batch["kinds"], KINDS, KIND_WEIGHTS)
            + 0.7 * F.cross_entropy(works, batch["works"].long(), reduction="sum", label_smoothing=0.03)
        )
