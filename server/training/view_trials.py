"""Runs of the engine on every kind of view, labelled with landmarks or not."""

from collections import defaultdict
from dataclasses import dataclass

from training.dataset import Radiograph
from training.negatives import create_non_radiograph, crop_other_body_part
from training.trials import create_random, run_engine
from vertecor.engine.anatomy import View
from vertecor.engine.measuring import Engine
from vertecor.engine.results import Reason

DOG_LATERAL, CAT_LATERAL = "dog lateral", "cat lateral"


@dataclass(frozen=True)
class ViewTrial:
    group: str
    is_squashed: bool
    reason: Reason | None


def get_view_group(radiograph: Radiograph) -> str:
    return f"{radiograph.species} {'frontal' if radiograph.view is View.FRONTAL else 'lateral'}"


def sample_view_groups(radiographs: list[Radiograph], group_limit: int | None) -> list[Radiograph]:
    """Return all of full/ and human/, and a seeded sample of each view group in small/."""
    groups = defaultdict(list)
    for radiograph in sorted(radiographs, key=lambda item: create_random(item.id).random()):
        groups[get_view_group(radiograph), radiograph.is_squashed].append(radiograph)
    return [item for group in groups.values() for item in group[:group_limit]]


def run_view_trials(engine: Engine, radiograph: Radiograph) -> list[ViewTrial]:
    """Try `radiograph` and, if it has a label, a crop without the heart and a non-radiograph."""
    image = radiograph.read_image()
    images = {get_view_group(radiograph): image}
    if radiograph.label:
        random = create_random(radiograph.id, "negatives")
        images["non-radiograph"] = create_non_radiograph(random, side=400)
        part = crop_other_body_part(image, radiograph.label.shape, random)
        if part is not None:
            images["neck or abdomen"] = part
    return [
        ViewTrial(group, radiograph.is_squashed, run_engine(engine, item).reason)
        for group, item in images.items()
    ]
