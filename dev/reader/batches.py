"""Numbers the features of the examples that examples.ts writes, and packs them into tensors."""
import random
from collections import Counter

import torch

WORDS_PER_BATCH = 900
# A word or a spelling seen fewer times is left to its other features.
LEAST_SEEN = {"w": 3, "s": 8}


def vocabulary_of(examples):
    seen, clues, works = Counter(), set(), set()
    for example in examples:
        seen.update(" ".join(example["readings"][0]).split(" "))
        for mention in example["mentions"]:
            works.add(mention["work"])
            clues.update(mention["clues"], *(link[2].split(" ") for link in mention["links"]))
    features = [name for name, count in seen.items() if name and count >= LEAST_SEEN.get(name[0], 2)]
    lists = {"features": features, "clues": clues, "works": works}
    return {title: {name: at for at, name in enumerate(sorted(names))} for title, names in lists.items()}


def integers(values):
    return torch.tensor(list(values), dtype=torch.int32)


def grid(lists, least=1):
    """Lists of unequal lengths, filled out with -1."""
    lists = list(lists)
    width = max([least, *map(len, lists)])
    return integers([*values, *[-1] * (width - len(values))] for values in lists).view(-1, width)


def batch_of(examples, vocabulary):
    def numbered(title, names):
        return [vocabulary[title].get(name, -1) for name in names]

    length = max(len(example["tags"]) for example in examples)
    heard, meant, tags, mentions, links, families = [], [], [], [], [], {}
    for example in examples:
        start, padding = len(tags), length - len(example["tags"])
        heard += example["readings"][0] + [""] * padding
        meant += example["readings"][-1] + [""] * padding
        tags += example["tags"] + [[]] * padding
        for mention in example["mentions"]:
            for at, target, clues, family in mention["links"]:
                family = families.setdefault((len(mentions), family), len(families))
                links.append((len(mentions), start + at, family, clues.split(" "), target))
            moved = {part: [start + at for at in mention[part]] for part in ("name", "topic", "marked")}
            mentions.append({**mention, **moved, "head": [start + mention["head"]]})

    return {
        "shape": (len(examples), length),
        "readings": [grid(numbered("features", word.split(" ")) for word in words) for words in (heard, meant)],
        "tags": grid(tags),
        "link": (
            integers(mention["head"][0] for mention in mentions),
            *(integers(link[part] for link in links) for part in range(3)),
            grid(numbered("clues", link[3]) for link in links),
        ),
        "links": integers(link[4] for link in links).float(),
        "linkWeights": torch.tensor([0.25 if "role:name" in link[3] else 1.0 for link in links]),
        "kind": (
            *(grid(mention[part] for mention in mentions) for part in ("head", "name", "topic", "marked")),
            grid(numbered("clues", mention["clues"]) for mention in mentions),
            grid(numbered("works", mention["fits"]) for mention in mentions),
            grid(mention["fits"].values() for mention in mentions),
        ),
        "kinds": grid((mention["kind"] for mention in mentions), 6),
        "works": integers(vocabulary["works"][mention["work"]] for mention in mentions),
    }


def batches_of(examples, vocabulary):
    """Texts of about one length go together, so that little is padding."""
    groups = [[]]
    for example in sorted(examples, key=lambda example: len(example["tags"]) + 1.3 * random.random()):
        if len(groups[-1]) * (len(example["tags"]) + 4) > WORDS_PER_BATCH:
            groups.append([])
        groups[-1].append(example)
    return [batch_of(group, vocabulary) for group in groups]
